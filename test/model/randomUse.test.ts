import fc from 'fast-check';
import { COMMAND_INPUTS, EVENT_INPUTS, ModelRun } from './ModelRun';
import { scenario } from './stepArbitraries';

const STEP_COUNT = Number(process.env.MODEL_STEPS ?? 3000);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + 200 * STEP_COUNT;

/**
 * Resolves to the log of the steps. A failure names its seed and lists the
 * steps before it.
 */
async function runScenario(seed) {
  const [{ startAt, steps }] = fc.sample(scenario, { seed, numRuns: 1 });
  const run = await ModelRun.create(startAt);
  try {
    for (const step of steps) {
      await run.runStep(step);
    }
    return run.log;
  } catch (error) {
    const lines = run.log.map((entry) => JSON.stringify(entry));
    throw new Error(
      [...lines, `MODEL_SEED=${seed}: ${error.message}`].join('\n'),
      { cause: error },
    );
  } finally {
    await run.releaseDatabases();
  }
}

test(
  `every invariant holds after each of ${STEP_COUNT} random steps`,
  async () => {
    const unsavedNames = new Set(
      Object.keys({ ...COMMAND_INPUTS, ...EVENT_INPUTS }),
    );

    for (
      let seed = FIRST_SEED, stepCount = 0;
      stepCount < STEP_COUNT;
      seed += 1
    ) {
      const log = await runScenario(seed);
      stepCount += log.length;
      log
        .filter(({ status }) => status === 'saved')
        .forEach(({ name }) => unsavedNames.delete(name));
    }

    expect([...unsavedNames]).toEqual([]);
  },
  TIMEOUT_MS,
);
