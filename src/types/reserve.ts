import type { Entity, Instant, LocalDate, NamedRecord } from './common';

/** Empty strings mean "not set", which is their state in a backup. */
export interface ReserveSecrets {
  pinHash: string;
  pinSalt: string;
  recoveryHash: string;
  recoverySalt: string;
}

export interface Reserve extends NamedRecord, ReserveSecrets {
  createdAt: Instant;
}

/** The single row of bookkeeping state. */
export interface Metadata {
  lastWriteAt: Instant | null;
  lastBackupAt: Instant | null;
  changesSinceBackup: number;
  /** The last date for which feeding and dose occurrences exist. */
  generatedThrough: LocalDate | null;
  /** The UTC offset in which pending occurrences' `dueAt` was computed. */
  utcOffsetMinutes: number | null;
}

/** An unsaved form. It is offered to its author after a restart. */
export interface Draft extends Entity {
  title: string;
  routeName: string;
  routeParams: object;
  formValues: object;
  authorId: string;
}
