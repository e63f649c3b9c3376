import { getFamily } from '../../src/services/elephants/queries';
import { addElephant, editRecord } from '../support/records';
import { expectFieldErrors, TestReserve } from '../support/TestReserve';

let reserve;
let mother;
let calf;

beforeEach(async () => {
  reserve = await TestReserve.create();
  mother = await addElephant(reserve, {
    name: 'Acacia',
    sex: 'F',
    birthYear: '2000',
  });
  calf = await addElephant(reserve, { birthYear: '2020', motherId: mother.id });
});

test('the tree holds grandmother, mother, siblings and calves', async () => {
  await editRecord(reserve, mother, {
    motherId: (await addElephant(reserve, { name: 'Baobab' })).id,
  });
  await addElephant(reserve, { name: 'Mopane', motherId: mother.id });
  await addElephant(reserve, { name: 'Marula', motherId: calf.id });

  expect(await reserve.runQuery(getFamily, calf.id, mother.id)).toMatchObject({
    grandmother: { name: 'Baobab' },
    mother: { name: 'Acacia' },
    siblings: [{ name: 'Mopane' }],
    calves: [{ name: 'Marula' }],
  });
});

test('an elephant cannot be its own mother', async () => {
  await expectFieldErrors(editRecord(reserve, calf, { motherId: calf.id }), {
    motherId: 'An elephant cannot descend from itself',
  });
});

test('a loop over three generations is refused', async () => {
  const { id } = await addElephant(reserve, { motherId: calf.id });

  await expectFieldErrors(editRecord(reserve, mother, { motherId: id }), {
    motherId: 'An elephant cannot descend from itself',
  });
});

test.each([
  [{ sex: 'M' }, 'Mopane is male'],
  [{ birthYear: '2021' }, 'Mopane is not older than this elephant'],
  [{ birthDate: '2020-01-01' }, 'Mopane is not older than this elephant'],
])(
  'an elephant with %j cannot be chosen as the mother',
  async (fields, expectedMessage) => {
    const { id } = await addElephant(reserve, { name: 'Mopane', ...fields });

    await expectFieldErrors(editRecord(reserve, calf, { motherId: id }), {
      motherId: expectedMessage,
    });
  },
);

test.each([
  [{ sex: 'M' }, { sex: 'This elephant is the mother of Tembeli' }],
  [
    { birthYear: '2022' },
    { birthYear: 'Must be before the birth of her calf Tembeli' },
  ],
])('a mother cannot be edited to %j', async (changes, expectedErrors) => {
  await expectFieldErrors(editRecord(reserve, mother, changes), expectedErrors);
});
