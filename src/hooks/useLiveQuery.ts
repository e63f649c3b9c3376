import { observable, when } from 'mobx';
import { createContext, useContext, useEffect, useState } from 'react';
import { t } from '../i18n';
import type { QueryContext } from '../services/command';
import { describeError } from '../services/describeError';
import type { ReadDependencies } from '../stores/ChangeStore';
import { useActor, useAppStores } from './useAppStores';
import { useLatestCallback } from './useLatestCallback';

/**
 * False under a screen that another covers, whose queries then wait. It is an
 * observable, so that covering a screen does not render it again.
 */
export const ScreenVisibilityContext = createContext(observable.box(true));

export interface QueryState<Value> {
  /**
   * Undefined until the first read. It keeps its value while a new one is read.
   */
  data: Value | undefined;
  error: unknown;
  retry(): void;
}

interface Snapshot<Value> extends ReadDependencies {
  key: string;
  data?: Value;
  error?: unknown;
}

/**
 * Runs `read` again when `readKey` or a table that it read changes, and each
 * minute if it used `now`.
 */
export function useLiveRead<Value>(
  readKey: unknown,
  read: (context: QueryContext) => Promise<Value>,
): QueryState<Value> {
  const { services, changes, notices } = useAppStores();
  const actor = useActor();
  const isVisible = useContext(ScreenVisibilityContext);
  const [retryCount, setRetryCount] = useState(0);
  const [snapshot, setSnapshot] = useState<Snapshot<Value>>();
  const key = JSON.stringify([readKey, actor, retryCount]);

  const takeSnapshot = useLatestCallback(async (): Promise<Snapshot<Value>> => {
    const { revision } = changes;
    try {
      let readsClock = false;
      const { value, tables } = await services.runner.runQuery(
        actor,
        ({ repo, now }) =>
          read({
            repo,
            actor,
            get now() {
              readsClock = true;
              return now;
            },
          }),
      );
      return { key, revision, tables, readsClock, data: value };
    } catch (error) {
      // Not every query has room for an error of its own, so each also raises a
      // notice.
      notices.show(t('errors.readFailed', { reason: describeError(error) }));
      return {
        key,
        revision,
        tables: [],
        readsClock: true,
        data: snapshot?.data,
        error,
      };
    }
  });

  useEffect(() => {
    let isCurrent = true;
    const stopWaiting = when(
      () =>
        isVisible.get() &&
        (snapshot?.key !== key || changes.isOutdated(snapshot)),
      async () => {
        const nextSnapshot = await takeSnapshot();
        if (isCurrent) {
          setSnapshot(nextSnapshot);
        }
      },
    );
    return () => {
      isCurrent = false;
      stopWaiting();
    };
  }, [changes, isVisible, key, snapshot, takeSnapshot]);

  return {
    data: snapshot?.data,
    error: snapshot?.error,
    retry: () => setRetryCount(retryCount + 1),
  };
}

/**
 * `query` must be the same function at every render, and `args` must be JSON.
 */
export function useLiveQuery<Args extends unknown[], Value>(
  query: (context: QueryContext, ...args: Args) => Promise<Value>,
  ...args: Args
): QueryState<Value> {
  return useLiveRead(args, (context) => query(context, ...args));
}

export type RecordQuery<Row> = (
  context: QueryContext,
  id: string,
) => Promise<Row | null>;

/** `data` is null if there is no `id` or no such record. */
export function useRecord<Row>(
  query: RecordQuery<Row>,
  id: string | null | undefined,
): QueryState<Row | null> {
  return useLiveRead(id, async (context) => (id ? query(context, id) : null));
}
