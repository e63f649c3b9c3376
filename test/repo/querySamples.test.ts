import { PAGED_QUERY_SAMPLES } from '../../dev/samples/pagedQuerySamples';
import { QUERY_SAMPLES } from '../../dev/samples/querySamples';
import { createSampleReserve } from './createSampleReserve';
import { listServiceExports } from './serviceExports';

test('every exported query has a sample', () => {
  const sampledQueries = Object.values({
    ...QUERY_SAMPLES,
    ...PAGED_QUERY_SAMPLES,
  }).map(({ query }) => query);

  const unsampledNames = listServiceExports(/queries\.ts$/)
    .filter(([, value]) => typeof value === 'function')
    .filter(([, query]) => !sampledQueries.includes(query))
    .map(([name]) => name);

  expect(unsampledNames).toEqual([]);
});

test('no sample looks up a record that is missing', async () => {
  const { reserve, samples } = await createSampleReserve();

  for (const [name, { prepareRead }] of Object.entries(QUERY_SAMPLES)) {
    const value = await reserve.runQuery(await prepareRead(samples));

    expect({ name, value }).toEqual({ name, value: expect.anything() });
  }
});
