import { v7 } from 'uuid';

/** Version 7 ids sort by creation time, which keeps index inserts local. */
export function createId(): string {
  return v7();
}
