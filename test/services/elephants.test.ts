import { formatAge } from '../../src/rules/elephants';
import {
  findElephant,
  listElephants,
  listHerdMemberIds,
  listHerds,
} from '../../src/services/elephants/queries';
import { createElephantOptions } from '../../src/services/optionSources';
import { START_DATE } from '../support/createTestDevice';
import { listColumn } from '../support/queries';
import { addElephant, addMedicalRecord, editRecord } from '../support/records';
import { expectFieldErrors, TestReserve } from '../support/TestReserve';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

test('an elephant is saved with its text trimmed and its code in canonical form', async () => {
  const { id } = await addElephant(reserve, {
    name: ' Tembeli ',
    idTag: 'e – 01',
    seekCode: 'c9t11e7080-3040x00s00',
  });

  expect(await reserve.runQuery(findElephant, id)).toMatchObject({
    name: 'Tembeli',
    idTag: 'e – 01',
    seekCode: 'C90T11E7080-3040X00S000',
  });
});

test('a bad SEEK code is refused at its field', async () => {
  await expectFieldErrors(addElephant(reserve, { seekCode: 'B80T21' }), {
    seekCode: 'Position 5 (Right tusk) should be 0, 1 or _',
  });
});

describe('beside the ID tag E-01', () => {
  let owner;

  beforeEach(async () => {
    owner = await addElephant(reserve, { idTag: 'E-01' });
  });

  test.each([
    'E-01',
    'e-01',
    ' E - 01 ',
    'E–01',
    'E—01',
    'E−01',
    'E\u201101',
    'E\u00a0-01',
    'Ｅ－０１',
  ])('%j is a duplicate', async (idTag) => {
    await expectFieldErrors(addElephant(reserve, { idTag }), {
      idTag: 'ID tag already used',
    });
  });

  test('an edit cannot take that tag', async () => {
    const other = await addElephant(reserve, { idTag: 'E-010' });

    await expectFieldErrors(editRecord(reserve, other, { idTag: 'e-01' }), {
      idTag: 'ID tag already used',
    });
  });

  test('its owner can respell it', async () => {
    await editRecord(reserve, owner, { idTag: 'e-01' });

    expect(await listColumn(reserve, 'idTag', listElephants, {})).toEqual([
      'e-01',
    ]);
  });
});

describe('birth and age', () => {
  test.each([
    [{ birthYear: '1939' }, { birthYear: 'Must be between 1940 and 2027' }],
    [{ birthYear: '2028' }, { birthYear: 'Must be between 1940 and 2027' }],
    [{ birthYear: '2000.5' }, { birthYear: 'Enter a whole number' }],
    [{ birthDate: '2027-01-05' }, { birthDate: 'Cannot be in the future' }],
    [
      { birthYear: '2025', birthDate: '2026-03-01' },
      { birthYear: 'The birth date is in 2026' },
    ],
  ])('%j is refused with %j', async (birth, expectedErrors) => {
    await expectFieldErrors(addElephant(reserve, birth), expectedErrors);
  });

  test.each([
    [{}, '—'],
    [{ birthYear: '1940' }, '87 yrs'],
    [{ birthYear: '2027' }, '0 yrs'],
    [{ birthDate: '2026-11-05' }, '1 yr (1 mo)'],
    [{ birthDate: '2022-01-05' }, '5 yrs (59 mo)'],
    [{ birthDate: '2022-01-04' }, '5 yrs'],
  ])('%j has the age %s', async (birth, expectedAge) => {
    const { id } = await addElephant(reserve, birth);

    expect(
      formatAge(await reserve.runQuery(findElephant, id), START_DATE),
    ).toBe(expectedAge);
  });
});

describe('the list', () => {
  beforeEach(async () => {
    await addElephant(reserve, { name: 'mopane', sex: 'M', herd: 'River' });
    await addElephant(reserve, { name: 'Ébène', sex: 'F', herd: 'river' });
    await addElephant(reserve, {
      name: 'Acacia',
      sex: 'F',
      herd: 'River',
      lifeStatus: 'deceased',
    });
    const { id } = await addElephant(reserve, { sex: 'F', herd: 'Hill' });
    await addMedicalRecord(reserve, { elephantId: id, statusAfter: 'sick' });
  });

  test.each([
    [{}, ['Acacia', 'Ébène', 'mopane', 'Tembeli']],
    [{ sex: 'M' }, ['mopane']],
    [{ healthStatus: 'sick' }, ['Tembeli']],
    [{ lifeStatus: 'deceased' }, ['Acacia']],
    [{ herd: 'River', sex: 'F', lifeStatus: 'active' }, ['Ébène']],
  ])('filtered by %j holds %j', async (filter, expectedNames) => {
    expect(await listColumn(reserve, 'name', listElephants, filter)).toEqual(
      expectedNames,
    );
  });

  test('in a picker marks an elephant that is not active', async () => {
    expect(
      await reserve.listRows(createElephantOptions().listOptions, 'acacia'),
    ).toMatchObject([{ detail: expect.stringContaining('River · Deceased') }]);
  });

  test('for a herd sighting holds the active members', async () => {
    expect(await reserve.runQuery(listHerdMemberIds, 'River')).toHaveLength(2);
  });

  test('of herds counts active members, whatever the case of the name', async () => {
    expect(await reserve.listRows(listHerds)).toMatchObject([
      { name: 'Hill', elephantCount: 1, unwellCount: 1 },
      { elephantCount: 2, femaleCount: 1, maleCount: 1, unwellCount: 0 },
    ]);
  });
});
