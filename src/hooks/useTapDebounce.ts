import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * False just after `key` changes, so that a double tap cannot act on what came
 * next.
 */
export function useTapDebounce(key: string, initialKey?: string): boolean {
  const [settledKey, setSettledKey] = useState(initialKey);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return settledKey === key;
}
