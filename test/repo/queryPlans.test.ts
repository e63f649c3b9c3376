import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { PAGED_QUERY_SAMPLES } from '../../dev/samples/pagedQuerySamples';
import { QUERY_SAMPLES } from '../../dev/samples/querySamples';
import { addDays } from '../../src/utils/dates';
import {
  createPopulatedReserve,
  createSampleReserve,
} from './createSampleReserve';
import { listUnboundedScans } from './listUnboundedScans';
import {
  recordCommandSample,
  recordQuerySample,
  recordStatements,
} from './recordStatements';

let fixture;

beforeAll(async () => {
  fixture = await createPopulatedReserve();
});

function listScans(statements) {
  return statements.flatMap((text) =>
    listUnboundedScans(fixture.reserve, text),
  );
}

describe('no table that grows with time is scanned by', () => {
  test.each(Object.entries({ ...QUERY_SAMPLES, ...PAGED_QUERY_SAMPLES }))(
    'the query %s',
    async (_, sample) => {
      expect(listScans(await recordQuerySample(fixture, sample, 2))).toEqual(
        [],
      );
    },
  );

  test.each(Object.entries(COMMAND_SAMPLES))(
    'the command %s',
    async (_, sample) => {
      expect(listScans(await recordCommandSample(fixture, sample))).toEqual([]);
    },
  );

  test('the catch-up after 21 days', async () => {
    const { reserve, samples } = await createSampleReserve();

    const statements = await recordStatements(reserve, () =>
      reserve.openAt(addDays(samples.today, 21), '12:00'),
    );

    expect(listScans(statements)).toEqual([]);
  });
});

test.each([
  ['an unindexed filter', "SELECT * FROM feedingLog WHERE dung = 'normal'"],
  ['an aliased table', "SELECT * FROM task AS hit WHERE hit.title = 'Sweep'"],
  ['a count over an index', 'SELECT count(*) FROM stockMovement'],
  ['a LIMIT after a sort', 'SELECT id FROM incident ORDER BY type LIMIT 5'],
])('the plan check reports %s', (_, text) => {
  expect(listScans([text])).toHaveLength(1);
});
