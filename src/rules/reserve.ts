import { z } from 'zod';
import { t } from '../i18n';
import type { Instant } from '../types/common';
import type { DashboardCounts } from '../types/dashboard';
import { DAY_MS, getElapsedMs } from '../utils/dates';
import { requiredName } from './fields';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const MIN_PASSPHRASE_LENGTH = 8;
const BACKUP_REMINDER_MS = 7 * DAY_MS;

export const newPinSchema = z
  .object({
    pin: z.string().regex(/^\d{4,6}$/, t('pin.invalid')),
    repeatedPin: z.string(),
  })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
    path: ['repeatedPin'],
    error: t('pin.mismatch'),
  });

export const newReserveSchema = newPinSchema.safeExtend({ name: requiredName });

/** Ignores case and separators, and reads look-alike letters as digits. */
export function normalizeRecoveryCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export const pinResetSchema = newPinSchema.safeExtend({
  recoveryCode: z.string().trim().min(1, t('pin.codeRequired')),
});

export const backupOptionsSchema = z
  .object({
    isProtected: z.boolean(),
    passphrase: z.string().normalize(),
    repeatedPassphrase: z.string().normalize(),
  })
  .refine(
    ({ isProtected, passphrase }) =>
      !isProtected || passphrase.length >= MIN_PASSPHRASE_LENGTH,
    {
      path: ['passphrase'],
      error: t('backup.passphraseTooShort', { length: MIN_PASSPHRASE_LENGTH }),
    },
  )
  .refine(
    ({ isProtected, passphrase, repeatedPassphrase }) =>
      !isProtected || passphrase === repeatedPassphrase,
    { path: ['repeatedPassphrase'], error: t('backup.passphraseMismatch') },
  );

export function isBackupDue(
  { changesSinceBackup, lastBackupAt, reserveCreatedAt }: DashboardCounts,
  now: Instant,
): boolean {
  return (
    changesSinceBackup > 0 &&
    getElapsedMs(lastBackupAt ?? reserveCreatedAt, now) >= BACKUP_REMINDER_MS
  );
}
