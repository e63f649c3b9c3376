import { useCallback, useRef, useLayoutEffect } from 'react';

/**
 * A stable function that calls the latest `callback`. In React 19.2 the
 * built-in `useEffectEvent` keeps its first callback inside `memo` and
 * `observer` components.
 */
export function useLatestCallback<Result>(
  callback: () => Result,
): () => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback(() => latestCallback.current(), []);
}
