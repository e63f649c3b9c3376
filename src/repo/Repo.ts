import type { DatabaseFile } from '../device/ports';
import type { BackupInspection } from '../types/backup';
import type { Instant } from '../types/common';
import type { AlertRepo } from './sqlite/AlertRepo';
import type { CarcassRepo } from './sqlite/CarcassRepo';
import type { DashboardRepo } from './sqlite/DashboardRepo';
import type { DoseRepo } from './sqlite/DoseRepo';
import type { DraftRepo } from './sqlite/DraftRepo';
import type { ElephantRepo } from './sqlite/ElephantRepo';
import type { ExportRepo } from './sqlite/ExportRepo';
import type { FeedingLogRepo } from './sqlite/FeedingLogRepo';
import type { FeedingScheduleRepo } from './sqlite/FeedingScheduleRepo';
import type { FenceInspectionRepo } from './sqlite/FenceInspectionRepo';
import type { FenceSectionRepo } from './sqlite/FenceSectionRepo';
import type { IncidentRepo } from './sqlite/IncidentRepo';
import type { InventoryItemRepo } from './sqlite/InventoryItemRepo';
import type { MedicalRecordRepo } from './sqlite/MedicalRecordRepo';
import type { MedicineUseRepo } from './sqlite/MedicineUseRepo';
import type { MetadataRepo } from './sqlite/MetadataRepo';
import type { PhotoRepo } from './sqlite/PhotoRepo';
import type { ReportRepo } from './sqlite/ReportRepo';
import type { ReserveRepo } from './sqlite/ReserveRepo';
import type { SearchRepo } from './sqlite/SearchRepo';
import type { ShiftRepo } from './sqlite/ShiftRepo';
import type { SightingRepo } from './sqlite/SightingRepo';
import type { StaffRepo } from './sqlite/StaffRepo';
import type { StockMovementRepo } from './sqlite/StockMovementRepo';
import type { TaskRepo } from './sqlite/TaskRepo';
import type { TreatmentCourseRepo } from './sqlite/TreatmentCourseRepo';

/** One method group per entity, then the reads that span several. */
export interface Repo {
  reserve: ReserveRepo;
  metadata: MetadataRepo;
  drafts: DraftRepo;
  staff: StaffRepo;
  shifts: ShiftRepo;
  tasks: TaskRepo;
  elephants: ElephantRepo;
  photos: PhotoRepo;
  sightings: SightingRepo;
  medicalRecords: MedicalRecordRepo;
  medicineUses: MedicineUseRepo;
  feedingSchedules: FeedingScheduleRepo;
  feedingLogs: FeedingLogRepo;
  treatmentCourses: TreatmentCourseRepo;
  doses: DoseRepo;
  items: InventoryItemRepo;
  stockMovements: StockMovementRepo;
  incidents: IncidentRepo;
  carcasses: CarcassRepo;
  fences: FenceSectionRepo;
  fenceInspections: FenceInspectionRepo;
  alerts: AlertRepo;

  dashboard: DashboardRepo;
  reports: ReportRepo;
  search: SearchRepo;
  exports: ExportRepo;
}

export type RepoJob<Value> = (repo: Repo) => Promise<Value>;

/** A job's result, with the tables that it read or wrote. */
export interface TrackedResult<Value> {
  value: Value;
  tables: readonly string[];
}

/** The live database. All methods share one queue, so none overlaps another. */
export interface RepoDatabase {
  /**
   * Closes the database, runs `prepareFiles`, then opens with its key and
   * migrates.
   */
  reopen(name: string, prepareFiles: () => Promise<string>): Promise<void>;
  close(): Promise<void>;
  read<Value>(job: RepoJob<Value>): Promise<TrackedResult<Value>>;
  /** Runs `job` in one transaction, which rolls back if `job` throws. */
  write<Value>(job: RepoJob<Value>): Promise<TrackedResult<Value>>;
  /** Writes a copy without secrets or drafts. */
  writeBackup(file: DatabaseFile, createdAt: Instant): Promise<void>;
  /** Validates and migrates another database, then runs `prepare` on it. */
  inspectBackup(
    name: string,
    key: string,
    prepare: RepoJob<void>,
  ): Promise<BackupInspection>;
}
