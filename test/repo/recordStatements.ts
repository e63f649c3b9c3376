/** The text of each statement that `job` runs on an in-memory device. */
export async function recordStatements(reserve, job) {
  const { statements } = reserve.device.databases;
  const startIndex = statements.length;
  await job();
  return statements.slice(startIndex);
}

/** Includes the command's transaction and its alert pass. */
export async function recordCommandSample({ reserve, samples }, sample) {
  const input = await sample.prepareInput(samples);
  return recordStatements(reserve, () =>
    samples.saveCommand(sample.command, input),
  );
}

/** Reads up to `pageCount` pages of one row each. */
export async function recordQuerySample(
  { reserve, samples },
  sample,
  pageCount = 1,
) {
  const read = await sample.prepareRead(samples);
  return recordStatements(reserve, async () => {
    let cursor;
    for (let index = 0; index < pageCount; index += 1) {
      const value = await reserve.runQuery(read, { limit: 1, cursor });
      cursor = value?.nextCursor ?? undefined;
    }
  });
}
