import { generateReserve } from '../../dev/demo/generateReserve';
import { RESERVE_SIZES } from '../../dev/demo/sizes';
import { saveSample } from '../../dev/samples/CommandSample';
import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { SampleReserve } from '../../dev/samples/SampleReserve';
import { completeOccurrence } from '../../src/services/care/logCommands';
import { listRoundOccurrences } from '../../src/services/care/queries';
import { TestReserve } from '../support/TestReserve';

/**
 * A generated reserve of a few days. `size` overrides parts of the small size.
 */
export async function createSampleReserve({ device, size } = {}) {
  const reserve = new TestReserve(device);
  const { storage, database } = reserve.services;
  await storage.open();
  await generateReserve(
    database,
    { ...RESERVE_SIZES.small, dayCount: 3, ...size },
    1,
    reserve.clock.getNow(),
  );
  await reserve.services.runner.runAlertPass();
  return { reserve, samples: await SampleReserve.load(reserve.services) };
}

/**
 * A reserve in which every paged query sample has several rows, some with equal
 * times.
 */
export async function createPopulatedReserve() {
  const fixture = await createSampleReserve({
    size: { dayCount: 8, activity: 5, fenceCount: 60 },
  });
  const { reserve, samples } = fixture;
  const feedings = await reserve.listRows(
    listRoundOccurrences,
    'feeding',
    samples.round,
  );
  for (const { id } of feedings.slice(0, 3)) {
    await samples.saveCommand(completeOccurrence, {
      kind: 'feeding',
      id,
      dung: 'loose',
    });
    await saveSample(samples, COMMAND_SAMPLES.saveSighting);
    await saveSample(samples, COMMAND_SAMPLES.saveIncident);
  }
  return fixture;
}
