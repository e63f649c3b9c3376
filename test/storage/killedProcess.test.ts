import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { openEngine, runStatement } from '../../dev/node/sqlcipher';
import { listIds } from '../../src/utils/collections';
import { TestPhone } from './support/TestPhone';

const KILL_COUNT = 50;
const TIMEOUT_MS = 600_000;

/**
 * Kills the child `delayMs` after its first save, and resolves to the ids that
 * it acknowledged.
 */
async function killAmidSaves({ directory, clock }, delayMs) {
  const script = join(__dirname, 'support/saveUntilKilled.ts');
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', script, directory, clock.getNow()],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () =>
    setTimeout(() => child.kill('SIGKILL'), delayMs),
  );
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return output.trim().split('\n');
}

async function checkIntegrity({ databasePath, device }) {
  const engine = openEngine(databasePath, await device.keystore.readKey());
  const [row] = runStatement(engine, 'PRAGMA integrity_check');
  engine.close();
  return row.integrity_check;
}

test(
  `every acknowledged save is whole after ${KILL_COUNT} kills of a real process`,
  async () => {
    const phone = await TestPhone.createWithElephants();
    const acknowledgedIds = [];

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      await phone.stopApp();
      acknowledgedIds.push(...(await killAmidSaves(phone, killIndex)));

      expect(await phone.startApp()).toBe('ready');
      const { inventoryItem, stockMovement } = await phone.readTables();
      const storedIds = listIds(inventoryItem);
      expect(acknowledgedIds.filter((id) => !storedIds.includes(id))).toEqual(
        [],
      );
      expect(stockMovement.map(({ itemId }) => itemId)).toEqual(storedIds);
      expect(await checkIntegrity(phone)).toBe('ok');
    }
  },
  TIMEOUT_MS,
);
