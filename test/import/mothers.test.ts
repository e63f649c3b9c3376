import { addElephant } from '../support/records';
import { TestReserve } from '../support/TestReserve';
import { buildLines, importFile, UPDATE } from './importFile';

let reserve;

beforeEach(async () => {
  reserve = await TestReserve.create();
});

describe('a mother', () => {
  const HEADER = 'Name,Tag,Sex,YOB,Mother';

  test.each(['e-02', 'BONDELA'])(
    'is found as %s in a later row',
    async (reference) => {
      const {
        records: [calf, mother],
      } = await importFile(reserve, [
        HEADER,
        `Amaroo,E-01,F,2020,${reference}`,
        'Bondela,E-02,F,1990,',
      ]);

      expect(calf.motherId).toBe(mother.id);
    },
  );

  test('is found among the saved elephants', async () => {
    const mother = await addElephant(reserve);

    const { records } = await importFile(reserve, [
      HEADER,
      'Amaroo,E-01,F,2020,Tembeli',
    ]);

    expect(records[0].motherId).toBe(mother.id);
  });

  test('is found by her name in the file when her record has another', async () => {
    const mother = await addElephant(reserve, { idTag: 'E-02' });

    const { records } = await importFile(reserve, [
      HEADER,
      'Amaroo,E-01,F,2020,Bondela',
      'Bondela,E-02,F,1990,',
    ]);

    expect(records[0].motherId).toBe(mother.id);
  });

  test('is linked across write batches', async () => {
    const { records } = await importFile(
      reserve,
      buildLines('Tag,Mother', 4500, (index) => `E${index},E${index + 1}`),
    );

    expect(records.filter(({ motherId }) => motherId)).toHaveLength(4499);
  });

  test('who is not found gives a warning, and the calf is imported', async () => {
    expect(
      await importFile(reserve, [HEADER, 'Amaroo,E-01,F,2020,Bondela']),
    ).toMatchObject({
      records: [{ motherId: null }],
      warnings: [{ rowNumber: 2, subject: 'Mother' }],
    });
  });

  test.each([
    ['male', 'M,1990', 'Bondela is male'],
    ['younger', 'F,2021', 'Bondela is not older than this elephant'],
  ])('who is %s refuses the calf', async (_, cells, message) => {
    expect(
      await importFile(reserve, [
        HEADER,
        'Amaroo,E-01,F,2020,E-02',
        `Bondela,E-02,${cells},`,
      ]),
    ).toMatchObject({
      records: [{ name: 'Bondela' }],
      refusals: [{ rowNumber: 2, subject: 'Mother', message }],
    });
  });

  test('in a cycle is refused, and her other calf is not linked to her', async () => {
    expect(
      await importFile(reserve, ['Tag,Mother', 'A,B', 'B,A', 'C,A']),
    ).toMatchObject({
      refusedCount: 2,
      records: [{ idTag: 'C', motherId: null }],
    });
  });

  test.each([
    ['male', 'M,1990,', 'Sex'],
    ['younger than her calf', 'F,2022,', 'YOB'],
    ['her calf’s calf', 'F,,E-01', 'Mother'],
  ])('cannot be updated to be %s', async (_, cells, subject) => {
    await importFile(reserve, [
      HEADER,
      'Amaroo,E-01,F,2020,E-02',
      'Bondela,E-02,F,1990,',
    ]);

    const { refusals } = await importFile(
      reserve,
      [HEADER, `Bondela,E-02,${cells}`],
      UPDATE,
    );

    expect(refusals).toMatchObject([{ rowNumber: 2, subject }]);
  });
});
