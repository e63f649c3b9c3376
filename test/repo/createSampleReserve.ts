import { generateReserve } from '../../dev/demo/generateReserve';
import { RESERVE_SIZES } from '../../dev/demo/sizes';
import { SampleReserve } from '../../dev/samples/SampleReserve';
import { TestReserve } from '../support/TestReserve';

/** A generated reserve of a few days. `size` overrides parts of the small size. */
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
