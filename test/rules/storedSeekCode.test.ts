import fc from 'fast-check';
import { toCandidate } from '../../src/rules/identification';
import { formatSeekCode, SEEK_VALUES } from '../../src/rules/seek';

const marksArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(SEEK_VALUES).map(([attribute, values]) => [
      attribute,
      fc.constantFrom(...values),
    ]),
  ),
  { requiredKeys: [] },
);

test('a candidate has the marks of its stored code', () => {
  fc.assert(
    fc.property(marksArbitrary, (marks) => {
      const record = {
        id: 'E-01',
        sex: 'unknown',
        birthYear: null,
        seekCode: formatSeekCode(marks),
      };

      expect(toCandidate(record).marks).toEqual(marks);
    }),
    { seed: 1 },
  );
});
