import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { PAGED_QUERY_SAMPLES } from '../../dev/samples/pagedQuerySamples';
import { QUERY_SAMPLES } from '../../dev/samples/querySamples';
import { deleteElephant } from '../../src/services/elephants/commands';
import { addDays } from '../../src/utils/dates';
import { MANAGER } from '../support/TestReserve';
import { createSampleReserve } from './createSampleReserve';
import { recordStatements } from './recordStatements';
import { listChangedTables, readTableContents } from './tableContents';

/** Queries reach a full-text index only together with its content table. */
const FULL_TEXT_TABLE_PATTERN = /Search(_|$)/;

let fixture;

beforeAll(async () => {
  fixture = await createSampleReserve();
});

/** The tables whose rows `job` changed, and those that the runner reported. */
async function trackWrite(reserve, job) {
  const before = readTableContents(reserve);
  reserve.changedTables.length = 0;
  await job();
  return {
    changed: listChangedTables(before, readTableContents(reserve)).filter(
      (name) => !FULL_TEXT_TABLE_PATTERN.test(name),
    ),
    reported: reserve.changedTables,
  };
}

/**
 * The tables that SQLite's program for `text` opens, directly or through an
 * index.
 */
function listOpenedTables(reserve, text) {
  const params = Array.from(text.matchAll(/\?/g), () => '');
  return reserve
    .selectRows(`EXPLAIN ${text}`, ...params)
    .filter(({ opcode }) => opcode === 'OpenRead')
    .flatMap(({ p2: rootPage }) =>
      reserve.selectRows(
        'SELECT tbl_name FROM sqlite_schema WHERE rootpage = ?',
        rootPage,
      ),
    )
    .map((row) => row.tbl_name);
}

test.each(Object.entries({ ...QUERY_SAMPLES, ...PAGED_QUERY_SAMPLES }))(
  '%s reports every table that it reads',
  async (_, { prepareRead }) => {
    const { reserve, samples } = fixture;
    const read = await prepareRead(samples);
    const runQuery = () =>
      reserve.services.runner.runQuery(MANAGER, (context) =>
        read(context, { limit: 5 }),
      );
    const statements = await recordStatements(reserve, runQuery);
    const expectedTables = statements.flatMap((text) =>
      listOpenedTables(reserve, text),
    );

    const { tables } = await runQuery();

    expect(expectedTables).not.toEqual([]);
    expect(tables).toEqual(expect.arrayContaining(expectedTables));
  },
);

test.each(Object.entries(COMMAND_SAMPLES))(
  '%s reports every table that it changes',
  async (_, { command, prepareInput }) => {
    const { reserve, samples } = fixture;
    const input = await prepareInput(samples);

    const { changed, reported } = await trackWrite(reserve, () =>
      samples.saveCommand(command, input),
    );

    expect(reported).toEqual(expect.arrayContaining(changed));
  },
);

test('a save reports no unrelated table', async () => {
  const { reserve, samples } = fixture;
  const { command, prepareInput } = COMMAND_SAMPLES.saveTask;
  const input = await prepareInput(samples);

  const { reported } = await trackWrite(reserve, () =>
    samples.saveCommand(command, input),
  );

  expect(new Set(reported)).toEqual(
    new Set(['task', 'taskSearch', 'metadata']),
  );
});

test('a delete reports the tables that it cascades to or unlinks', async () => {
  const { reserve, samples } = await createSampleReserve();

  const { changed, reported } = await trackWrite(reserve, () =>
    reserve.confirmCommand(deleteElephant, { id: samples.ids.calfId }),
  );

  expect(changed).toEqual(
    expect.arrayContaining(['feedingSchedule', 'feedingLog', 'stockMovement']),
  );
  expect(reported).toEqual(expect.arrayContaining(changed));
});

test('a catch-up reports every table that it changes', async () => {
  const { reserve, samples } = await createSampleReserve();

  const { changed, reported } = await trackWrite(reserve, () =>
    reserve.openAt(addDays(samples.today, 2), '12:00'),
  );

  expect(changed).toEqual(expect.arrayContaining(['feedingLog', 'alert']));
  expect(reported).toEqual(expect.arrayContaining(changed));
});
