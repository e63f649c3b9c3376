import type { QueryContext } from '../../src/services/command';
import type { Entity, Page, PageRequest } from '../../src/types/common';
import { type CommandSample, saveSample } from './CommandSample';
import type { SampleReserve } from './SampleReserve';

export interface QuerySample<Value = unknown> {
  query: (...args: never) => Promise<Value>;
  /**
   * Returns the query with its arguments bound. Only a paged query reads
   * `request`.
   */
  prepareRead(
    reserve: SampleReserve,
  ): Promise<(context: QueryContext, request: PageRequest) => Promise<Value>>;
}

type ArgsSource<Args> = (reserve: SampleReserve) => Args | Promise<Args>;

export function defineQuerySample<Args extends unknown[]>(
  query: (context: QueryContext, ...args: Args) => Promise<unknown>,
  prepareArgs: NoInfer<ArgsSource<Args>>,
): QuerySample {
  return {
    query,
    async prepareRead(reserve) {
      const args: Args = await prepareArgs(reserve);
      return (context) => query(context, ...args);
    },
  };
}

/** For a query that takes the id of the record that `creation` adds. */
export function defineRecordSample<Input extends Entity>(
  query: (context: QueryContext, id: string) => Promise<unknown>,
  creation: CommandSample<Input>,
): QuerySample {
  return defineQuerySample(query, async (reserve): Promise<[string]> => {
    const { id } = await saveSample(reserve, creation);
    return [id];
  });
}

export function definePagedSample<Args extends unknown[]>(
  query: (
    context: QueryContext,
    request: PageRequest,
    ...args: Args
  ) => Promise<Page<Entity>>,
  prepareArgs: NoInfer<ArgsSource<Args>>,
): QuerySample<Page<Entity>> {
  return {
    query,
    async prepareRead(reserve) {
      const args: Args = await prepareArgs(reserve);
      return (context, request) => query(context, request, ...args);
    },
  };
}
