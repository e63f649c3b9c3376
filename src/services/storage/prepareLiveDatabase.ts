import type { DatabasePort, Device, KeystorePort } from '../../device/ports';
import { createRandomHex } from '../reserve/secrets';

export const LIVE_DATABASE = 'reserve.db';
/**
 * A confirmed restore. The next start removes the live file and swaps this in.
 */
export const REPLACEMENT_DATABASE = 'replacement.db';
/** The same for a live file that did not open, which is set aside instead. */
export const RECOVERY_DATABASE = 'recovery.db';
const SET_ASIDE_PREFIX = 'set-aside-';

/** Once this setting is written, the next start completes the erase. */
export const ERASE_PENDING_KEY = 'erasePending';
/** Tells a missing or emptied database from a fresh install. */
export const HAS_RESERVE_KEY = 'hasReserve';

/** Reads the key back before any data depends on it. */
export async function storeKey(
  keystore: KeystorePort,
  key: string,
): Promise<string> {
  await keystore.writeKey(key);
  if ((await keystore.readKey()) !== key) {
    throw new Error('The keystore did not return the key that was written');
  }
  return key;
}

/** Settings go last, because they hold the marker that resumes this. */
async function completeErase({
  databases,
  keystore,
  settings,
}: Device): Promise<void> {
  for (const name of await databases.listNames()) {
    await databases.remove(name);
  }
  await keystore.removeKey();
  await settings.clear();
}

/**
 * A repeat after a kill picks the same name, so the file rejoins its side
 * files.
 */
async function setLiveDatabaseAside(databases: DatabasePort): Promise<void> {
  const names = await databases.listNames();
  const setAsideCount = names.filter((name) =>
    name.startsWith(SET_ASIDE_PREFIX),
  ).length;
  if (names.includes(LIVE_DATABASE)) {
    await databases.rename(
      LIVE_DATABASE,
      `${SET_ASIDE_PREFIX}${setAsideCount + 1}.db`,
    );
  }
}

async function replaceLiveDatabase(
  databases: DatabasePort,
  name: string,
): Promise<void> {
  await databases.remove(LIVE_DATABASE);
  await databases.rename(name, LIVE_DATABASE);
}

async function completeRestore(databases: DatabasePort): Promise<void> {
  const names = await databases.listNames();
  if (names.includes(REPLACEMENT_DATABASE)) {
    await replaceLiveDatabase(databases, REPLACEMENT_DATABASE);
  }
  if (names.includes(RECOVERY_DATABASE)) {
    await setLiveDatabaseAside(databases);
    await replaceLiveDatabase(databases, RECOVERY_DATABASE);
  }
}

/**
 * Completes a confirmed erase or restore, and returns the live database's key.
 */
export async function prepareLiveDatabase(device: Device): Promise<string> {
  const { databases, keystore, settings } = device;
  if (await settings.getItem(ERASE_PENDING_KEY)) {
    await completeErase(device);
  }
  await completeRestore(databases);
  const hasLiveDatabase = (await databases.listNames()).includes(LIVE_DATABASE);
  if (!hasLiveDatabase && (await settings.getItem(HAS_RESERVE_KEY))) {
    throw new Error(`${LIVE_DATABASE} is missing`);
  }
  const key = await keystore.readKey();
  if (key === null && hasLiveDatabase) {
    throw new Error(`The keystore has no key for ${LIVE_DATABASE}`);
  }
  return key ?? storeKey(keystore, createRandomHex(32));
}
