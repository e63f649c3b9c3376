import { compareMarks, rankCandidates } from '../../src/rules/identification';
import { parseSeekCode } from '../../src/rules/seek';
import { listIdentityCandidates } from '../../src/services/elephants/queries';
import { listIds } from '../../src/utils/collections';
import { addElephant } from '../support/records';
import { TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

async function addCodedElephants(codesByName) {
  for (const [name, seekCode] of Object.entries(codesByName)) {
    await addElephant(reserve, { id: name, name, seekCode });
  }
}

async function rankByCode(observedCode) {
  const candidates = await reserve.runQuery(listIdentityCandidates);
  return listIds(rankCandidates(candidates, parseSeekCode(observedCode).marks));
}

test('a match ranks above an unrecorded animal, and that above a mismatch', async () => {
  await addCodedElephants({
    mismatch: 'B80T00E0000-0000X00S000',
    unrecorded: '',
    match: 'C90T11E7800-3000X00S000',
  });

  expect(await rankByCode('C__T11E78__-3___X__S___')).toEqual([
    'match',
    'unrecorded',
    'mismatch',
  ]);
});

test('one wrong mark does not displace the right animal', async () => {
  await addCodedElephants({
    unmarked: 'B90T11E0000-0000X00S000',
    unrecorded: '',
    target: 'C90T11E7800-3400X00S000',
  });

  expect((await rankByCode('B90T11E7800-3400X00S000'))[0]).toBe('target');
});

test('a matching rare tear outweighs a matching common tusk', async () => {
  const commonCode = '___T1_E0___-____X__S___';
  await addCodedElephants({
    first: commonCode,
    second: commonCode,
    third: commonCode,
    tusk: '___T1_E____-____X__S___',
    tear: '___T__E9___-____X__S___',
  });

  expect((await rankByCode('___T1_E9___-____X__S___')).slice(0, 2)).toEqual([
    'tear',
    'tusk',
  ]);
});

test('the sex and birth year of a profile count without a code', async () => {
  await addElephant(reserve, { id: 'young cow', sex: 'F', birthYear: '2015' });
  await addElephant(reserve, { id: 'old cow', sex: 'F', birthYear: '1955' });
  await addElephant(reserve, { id: 'young bull', sex: 'M', birthYear: '2015' });

  expect(await rankByCode('C60T__E____-____X__S___')).toEqual([
    'old cow',
    'young cow',
    'young bull',
  ]);
});

test('a deceased elephant is not a candidate', async () => {
  await addElephant(reserve, { lifeStatus: 'deceased' });

  expect(await rankByCode('')).toEqual([]);
});

test('a comparison says what matches, differs and is not on record', () => {
  expect(
    compareMarks(
      { sex: 'C', rightTusk: '1', leftTear: '3' },
      { sex: 'C', rightTusk: '0', bodySpecial: '1' },
    ),
  ).toEqual({
    matching: ['sex'],
    differing: ['rightTusk'],
    unrecorded: ['leftTear'],
  });
});
