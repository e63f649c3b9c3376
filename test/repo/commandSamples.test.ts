import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { createSampleReserve } from './createSampleReserve';
import { listServiceExports } from './serviceExports';
import { listChangedTables, readTableContents } from './tableContents';

let reserve;
let samples;

beforeAll(async () => {
  ({ reserve, samples } = await createSampleReserve());
});

test('every exported command has a sample under its name', () => {
  const commands = listServiceExports(/\.ts$/).filter(
    ([, value]) => value?.schema && value.execute,
  );

  const unsampledNames = commands
    .filter(([name, command]) => COMMAND_SAMPLES[name]?.command !== command)
    .map(([name]) => name);

  expect(unsampledNames).toEqual([]);
  expect(commands).toHaveLength(Object.keys(COMMAND_SAMPLES).length);
});

test.each(Object.entries(COMMAND_SAMPLES))(
  'the sample of %s writes each time that it runs',
  async (_, { command, prepareInput }) => {
    for (let runIndex = 0; runIndex < 3; runIndex += 1) {
      const input = await prepareInput(samples);
      const before = readTableContents(reserve);

      await samples.saveCommand(command, input);

      expect(listChangedTables(before, readTableContents(reserve))).not.toEqual(
        [],
      );
    }
  },
);
