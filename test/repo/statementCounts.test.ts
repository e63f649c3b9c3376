import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { PAGED_QUERY_SAMPLES } from '../../dev/samples/pagedQuerySamples';
import { QUERY_SAMPLES } from '../../dev/samples/querySamples';
import { addDays } from '../../src/utils/dates';
import { createSampleReserve } from './createSampleReserve';
import {
  recordCommandSample,
  recordQuerySample,
  recordStatements,
} from './recordStatements';

let fixture;

beforeAll(async () => {
  fixture = await createSampleReserve();
});

function createReserveWithCalves(calfCount) {
  return createSampleReserve({
    size: { calfCount, elephantCount: calfCount + 100 },
  });
}

test.each([
  ['getDashboard', 3],
  ['searchRecords', 2],
  ['getReport, 90 days', 8],
])('%s runs at most %i statements', async (name, maxCount) => {
  const statements = await recordQuerySample(fixture, QUERY_SAMPLES[name]);

  expect(statements.length).toBeLessThanOrEqual(maxCount);
});

test.each(Object.entries(PAGED_QUERY_SAMPLES))(
  'a page of %s runs at most 2 statements',
  async (_, sample) => {
    const statements = await recordQuerySample(fixture, sample);

    expect(statements.length).toBeLessThanOrEqual(2);
  },
);

test.each(Object.entries(COMMAND_SAMPLES))(
  '%s and its alert pass run at most 20 statements',
  async (_, sample) => {
    const statements = await recordCommandSample(fixture, sample);

    expect(statements.length).toBeLessThanOrEqual(20);
  },
);

test('an alert pass with nothing new runs at most 6 statements', async () => {
  const { reserve } = fixture;

  const statements = await recordStatements(reserve, () =>
    reserve.services.runner.runAlertPass(),
  );

  expect(statements.length).toBeLessThanOrEqual(6);
});

test.each([30, 300])(
  'a round of %i runs as many statements as one feeding',
  async (calfCount) => {
    const nursery = await createReserveWithCalves(calfCount);

    const feedingStatements = await recordCommandSample(
      nursery,
      COMMAND_SAMPLES.completeOccurrence,
    );
    const roundStatements = await recordCommandSample(
      nursery,
      COMMAND_SAMPLES.completeRound,
    );

    expect(roundStatements).toHaveLength(feedingStatements.length);
  },
);

test.each([30, 300])(
  'a 21-day catch-up of %i calves runs at most 1 statement per 500 feedings, plus 10',
  async (calfCount) => {
    const { reserve, samples } = await createReserveWithCalves(calfCount);
    const feedingCount = calfCount * 8 * 21;

    const statements = await recordStatements(reserve, () =>
      reserve.openAt(addDays(samples.today, 21), '12:00'),
    );

    expect(statements.length).toBeLessThanOrEqual(feedingCount / 500 + 10);
  },
);
