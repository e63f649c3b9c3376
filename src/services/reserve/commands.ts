import { z } from 'zod';
import { instant, requiredName } from '../../rules/fields';
import { assertAllowed } from '../../rules/permissions';
import {
  newPinSchema,
  newReserveSchema,
  normalizeRecoveryCode,
} from '../../rules/reserve';
import type { ReserveSecrets } from '../../types/reserve';
import { createId } from '../../utils/ids';
import { requireCurrentOccurrences } from '../care/catchUp';
import { type CommandContext, defineCommand } from '../command';
import { createRandomCode, createSaltedHash } from './secrets';

const NO_RECOVERY_CODE = { recoveryHash: '', recoverySalt: '' };

function hashPin(pin: string): Pick<ReserveSecrets, 'pinHash' | 'pinSalt'> {
  const { hash, salt } = createSaltedHash(pin);
  return { pinHash: hash, pinSalt: salt };
}

async function updateReserve(
  { repo }: CommandContext,
  changes: Partial<ReserveSecrets> & { name?: string },
): Promise<void> {
  const { id } = await repo.reserve.getCurrent();
  await repo.reserve.update(id, changes);
}

export const createReserve = defineCommand({
  access: 'anyone',
  schema: newReserveSchema,
  async execute({ repo, now }, { name, pin }) {
    assertAllowed((await repo.reserve.findCurrent()) === null);
    await repo.reserve.insert({
      id: createId(),
      name,
      createdAt: now,
      ...hashPin(pin),
      ...NO_RECOVERY_CODE,
    });
  },
});

/** A backup holds no PIN, so one restored on a new phone needs its first. */
export const setInitialPin = defineCommand({
  access: 'anyone',
  isBookkeeping: true,
  schema: newPinSchema,
  async execute({ repo }, { pin }) {
    const { id, pinHash } = await repo.reserve.getCurrent();
    assertAllowed(pinHash === '');
    await repo.reserve.update(id, hashPin(pin));
  },
});

export const renameReserve = defineCommand({
  access: 'manager',
  schema: z.object({ name: requiredName }),
  execute: updateReserve,
});

export const changePin = defineCommand({
  access: 'pin',
  isBookkeeping: true,
  schema: newPinSchema,
  execute: (context, { pin }) => updateReserve(context, hashPin(pin)),
});

/** Runs for an actor whom the recovery code verified, and uses that code up. */
export const resetPin = defineCommand({
  access: 'pin',
  isBookkeeping: true,
  schema: newPinSchema,
  execute: (context, { pin }) =>
    updateReserve(context, { ...hashPin(pin), ...NO_RECOVERY_CODE }),
});

/** Returns the code, which is stored only as a hash. */
export const createRecoveryCode = defineCommand({
  access: 'pin',
  isBookkeeping: true,
  schema: z.object({}),
  async execute(context) {
    const code = createRandomCode();
    const { hash, salt } = createSaltedHash(normalizeRecoveryCode(code));
    await updateReserve(context, { recoveryHash: hash, recoverySalt: salt });
    return code;
  },
});

export const recordBackup = defineCommand({
  access: 'pin',
  isBookkeeping: true,
  schema: z.object({ createdAt: instant }),
  execute: ({ repo }, { createdAt }) =>
    repo.metadata.update({ lastBackupAt: createdAt, changesSinceBackup: 0 }),
});

/** Asks whether a doubtful date is right, and catches up if it is. */
export const confirmClock = defineCommand({
  access: 'anyone',
  schema: z.object({}),
  execute: requireCurrentOccurrences,
});
