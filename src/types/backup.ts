import type { Instant } from './common';

/** What the restore preview shows. */
export interface BackupSummary {
  reserveName: string;
  createdAt: Instant | null;
  elephantCount: number;
  staffCount: number;
  medicalRecordCount: number;
  feedingCount: number;
  incidentCount: number;
  itemCount: number;
  fenceCount: number;
  photoCount: number;
}

export type BackupProblem =
  | 'notDatabase'
  | 'wrongPassphrase'
  | 'otherApp'
  | 'newerSchema'
  | 'altered'
  | 'damaged';

export type BackupInspection =
  | { status: 'valid'; summary: BackupSummary }
  | { status: 'invalid'; problem: BackupProblem };
