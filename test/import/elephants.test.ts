import { addFedElephant, listDueTimes } from '../support/care';
import { listAlerts } from '../support/queries';
import { addElephant } from '../support/records';
import { TestReserve } from '../support/TestReserve';
import { importFile, UPDATE } from './importFile';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

test('a name and a tag are filled from each other, with a notice', async () => {
  expect(
    await importFile(reserve, ['Name,Tag', 'Amaroo,', ',E-02']),
  ).toMatchObject({
    records: [
      { name: 'Amaroo', idTag: 'Amaroo' },
      { name: 'E-02', idTag: 'E-02' },
    ],
    notices: [
      'Name is filled in from ID tag in 1 row.',
      'ID tag is filled in from Name in 1 row.',
    ],
  });
});

test('a later file can give a tag to an elephant imported by name', async () => {
  await importFile(reserve, ['Name', 'Amaroo']);

  const { records } = await importFile(
    reserve,
    ['Name,Tag', 'Amaroo,E-01'],
    UPDATE,
  );

  expect(records).toMatchObject([{ name: 'Amaroo', idTag: 'E-01' }]);
});

test('a row with neither a name nor a tag is refused', async () => {
  const { refusals } = await importFile(reserve, ['Tag,Sex', 'NA,F']);

  expect(refusals).toEqual([
    { rowNumber: 2, subject: 'Tag', message: 'Cannot be blank' },
  ]);
});

test('a date of death makes a new elephant deceased', async () => {
  const { records } = await importFile(reserve, [
    'Tag,Date of death',
    'E-01,2020-05-17',
  ]);

  expect(records).toMatchObject([
    { lifeStatus: 'deceased', deceasedOn: '2020-05-17' },
  ]);
});

test.each([
  [
    'alive,2020-05-17',
    'There is a date of death, but the status is not Deceased',
  ],
  ['dead,1989-12-31', 'Cannot be before the birth'],
  ['dead,2027-05-17', 'Cannot be in the future'],
])('the status and date of death %s are refused', async (cells, message) => {
  const { refusals } = await importFile(reserve, [
    'Tag,YOB,Status,Date of death',
    `E-01,1990,${cells}`,
  ]);

  expect(refusals).toMatchObject([{ subject: 'Date of death', message }]);
});

test('a new elephant in critical health raises an alert', async () => {
  await importFile(reserve, ['Tag,Health', 'E-01,Critical']);

  expect(await listAlerts(reserve, 'critical_health')).toHaveLength(1);
});

describe('rows that repeat an elephant', () => {
  test('become one, whatever the spelling of the tag', async () => {
    const { records } = await importFile(reserve, [
      'Tag,Sex,Herd',
      'E-01,F,',
      'e – 01,cow,River',
    ]);

    expect(records).toMatchObject([{ idTag: 'E-01', sex: 'F', herd: 'River' }]);
  });

  test('show their disagreement, and the first value is used', async () => {
    expect(
      await importFile(reserve, ['Tag,Gender', 'E-01,F', 'E-01,M']),
    ).toMatchObject({
      records: [{ sex: 'F' }],
      warnings: [
        {
          rowNumber: 3,
          subject: 'Gender',
          message:
            'E-01 has “Male” here and “Female” in row 2. “Female” is used.',
        },
      ],
    });
  });

  test('take a known sex over U', async () => {
    expect(
      await importFile(reserve, ['Tag,Sex', 'E-01,U', 'E-01,M']),
    ).toMatchObject({ records: [{ sex: 'M' }], warnings: [] });
  });

  test('are joined by name when one has no tag', async () => {
    const { records } = await importFile(reserve, [
      'Name,Tag,Sex',
      'Amaroo,,F',
      'Amaroo,E-01,',
    ]);

    expect(records).toMatchObject([{ idTag: 'E-01', sex: 'F' }]);
  });

  test('stay apart when only the name is the same', async () => {
    const { newCount } = await importFile(reserve, [
      'Name,Tag',
      'Calf,E-01',
      'Calf,E-02',
    ]);

    expect(newCount).toBe(2);
  });
});

describe('an existing elephant', () => {
  const AMAROO = {
    name: 'Amaroo',
    idTag: 'E-01',
    sex: 'F',
    herd: 'River',
    notes: 'Calm',
  };

  beforeEach(() => addElephant(reserve, AMAROO));

  test('stays as it is by default, and the difference is shown', async () => {
    expect(await importFile(reserve, ['Tag,Herd', 'E-01,Ridge'])).toMatchObject(
      {
        unchangedCount: 1,
        records: [AMAROO],
        differences: [
          { rowNumber: 2, subject: 'Amaroo', message: 'Herd: River → Ridge' },
        ],
      },
    );
  });

  test('changes when the manager chooses that', async () => {
    expect(
      await importFile(reserve, ['Tag,Herd', 'e-01,Ridge'], UPDATE),
    ).toMatchObject({
      updatedCount: 1,
      records: [{ ...AMAROO, herd: 'Ridge' }],
    });
  });

  test('loses no value to a blank or unknown cell', async () => {
    expect(
      await importFile(
        reserve,
        ['Tag,Name,Sex,Herd,Notes', 'E-01,,U,NA,'],
        UPDATE,
      ),
    ).toMatchObject({
      unchangedCount: 1,
      records: [AMAROO],
    });
  });

  test('is matched by name when the row has no tag', async () => {
    const { records } = await importFile(
      reserve,
      ['Name,YOB', 'Amaroo,1985'],
      UPDATE,
    );

    expect(records).toMatchObject([{ ...AMAROO, birthYear: 1985 }]);
  });

  test('is not matched by a name that another shares', async () => {
    await addElephant(reserve, { name: 'Amaroo' });

    const { refusals } = await importFile(
      reserve,
      ['Name,YOB', 'Amaroo,1985'],
      UPDATE,
    );

    expect(refusals[0].message).toContain(
      'More than one record is named Amaroo',
    );
  });

  test('keeps its tag from an edited export row', async () => {
    const { id } = await addElephant(reserve);

    const { refusals } = await importFile(
      reserve,
      ['id,idTag,lifeStatus', `${id},E-01,active`],
      UPDATE,
    );

    expect(refusals).toMatchObject([{ message: 'ID tag already used' }]);
  });

  test('keeps its health status, with a warning', async () => {
    expect(
      await importFile(reserve, ['Tag,Health', 'E-01,sick'], UPDATE),
    ).toMatchObject({
      records: [{ healthStatus: 'healthy' }],
      warnings: [{ subject: 'Health' }],
    });
  });

  test('gains unused columns after its notes only once', async () => {
    const lines = ['Tag,Park,Collar', 'E-01,Chobe,NA'];
    const choices = { ...UPDATE, keepsUnusedColumns: true };
    await importFile(reserve, lines, choices);

    const { records } = await importFile(reserve, lines, choices);

    expect(records).toMatchObject([{ notes: 'Calm\nPark: Chobe' }]);
  });
});

test('an update to deceased pauses the feedings', async () => {
  await addFedElephant(reserve);
  expect(listDueTimes(reserve)).toEqual(['01-04 07:00']);

  await importFile(reserve, ['Elephant,Status', 'Tembeli,dead'], UPDATE);

  expect(listDueTimes(reserve)).toEqual([]);
});

test('an update back to active resumes the feedings', async () => {
  await addFedElephant(reserve);
  await importFile(reserve, ['Elephant,Status', 'Tembeli,relocated'], UPDATE);

  await importFile(reserve, ['Elephant,Status', 'Tembeli,alive'], UPDATE);

  expect(listDueTimes(reserve)).toEqual(['01-04 07:00']);
});
