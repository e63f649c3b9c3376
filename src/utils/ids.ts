import { randomBytes } from '@noble/hashes/utils.js';
import { v7 } from 'uuid';

const BYTES_PER_ID = 16;
/** Each request for random bytes is a native call, so one serves many ids. */
const IDS_PER_REQUEST = 256;

let randomPool: Uint8Array;
let idCount = 0;
let latestMs = 0;

/** Version 7 ids sort in order of creation, which keeps index inserts local. */
export function createId(): string {
  const offset = (idCount % IDS_PER_REQUEST) * BYTES_PER_ID;
  if (offset === 0) {
    randomPool = randomBytes(IDS_PER_REQUEST * BYTES_PER_ID);
  }
  idCount += 1;
  latestMs = Math.max(latestMs, Date.now());
  return v7({
    msecs: latestMs,
    seq: idCount,
    random: randomPool.subarray(offset, offset + BYTES_PER_ID),
  });
}
