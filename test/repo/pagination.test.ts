import { PAGED_QUERY_SAMPLES } from '../../dev/samples/pagedQuerySamples';
import { listElephants } from '../../src/services/elephants/queries';
import { listIds, listUnique } from '../../src/utils/collections';
import { addElephant } from '../support/records';
import { TestReserve } from '../support/TestReserve';
import { createPopulatedReserve } from './createSampleReserve';

const SAMPLES_WITH_ROWS = Object.entries(PAGED_QUERY_SAMPLES).filter(
  ([name]) => !name.endsWith('no hit'),
);

async function listRowsByCursor(reserve, read, limit) {
  const rows = [];
  let cursor;
  do {
    const page = await reserve.runQuery(read, { limit, cursor });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

describe('on a generated reserve', () => {
  let reserve;
  let samples;

  beforeAll(async () => {
    ({ reserve, samples } = await createPopulatedReserve());
  });

  test.each(SAMPLES_WITH_ROWS)(
    'the pages of %s hold each row once, in order',
    async (_, { prepareRead }) => {
      const read = await prepareRead(samples);
      const { rows: expectedRows } = await reserve.runQuery(read, {
        limit: 100_000,
      });

      expect(expectedRows.length).toBeGreaterThan(1);
      expect(listUnique(listIds(expectedRows))).toHaveLength(
        expectedRows.length,
      );
      expect(await listRowsByCursor(reserve, read, 1)).toEqual(expectedRows);
      expect(await listRowsByCursor(reserve, read, 7)).toEqual(expectedRows);
    },
  );
});

test('a row added before the cursor does not repeat a row on the next page', async () => {
  const reserve = await TestReserve.create();
  await addElephant(reserve, { name: 'Baraka' });
  await addElephant(reserve, { name: 'Chui' });
  const { nextCursor: cursor } = await reserve.runQuery(
    listElephants,
    { limit: 1 },
    {},
  );

  await addElephant(reserve, { name: 'Amani' });
  const page = await reserve.runQuery(listElephants, { limit: 1, cursor }, {});

  expect(page).toMatchObject({ rows: [{ name: 'Chui' }], nextCursor: null });
});
