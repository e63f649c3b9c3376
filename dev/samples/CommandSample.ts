import type { Command } from '../../src/services/command';
import type { Entity } from '../../src/types/common';
import type { SampleReserve } from './SampleReserve';

export interface CommandSample<Input = unknown> {
  command: Command<Input, unknown>;
  /**
   * Saves whatever the command acts on, and returns an input with which it
   * writes. Call it before each successful run.
   */
  prepareInput(reserve: SampleReserve): Promise<Input>;
}

export function defineSample<Input>(
  command: Command<Input, unknown>,
  prepareInput: (
    reserve: SampleReserve,
  ) => NoInfer<Input> | Promise<NoInfer<Input>>,
): CommandSample<Input> {
  return { command, prepareInput: async (reserve) => prepareInput(reserve) };
}

/** Runs `sample` as the manager, and returns its input. */
export async function saveSample<Input>(
  reserve: SampleReserve,
  { command, prepareInput }: CommandSample<Input>,
): Promise<Input> {
  return reserve.saveCommand(command, await prepareInput(reserve));
}

/** For a command that takes the id of the record that `creation` adds. */
export function defineSampleOnRecord<Input extends Entity>(
  command: Command<Entity, unknown>,
  creation: CommandSample<Input>,
): CommandSample<Entity> {
  return defineSample(command, async (reserve) => {
    const { id } = await saveSample(reserve, creation);
    return { id };
  });
}
