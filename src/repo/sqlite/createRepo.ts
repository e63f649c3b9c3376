import type { Repo } from '../Repo';
import { AlertRepo } from './AlertRepo';
import { CarcassRepo } from './CarcassRepo';
import { DashboardRepo } from './DashboardRepo';
import { DoseRepo } from './DoseRepo';
import { DraftRepo } from './DraftRepo';
import { ElephantRepo } from './ElephantRepo';
import { ExportRepo } from './ExportRepo';
import { FeedingLogRepo } from './FeedingLogRepo';
import { FeedingScheduleRepo } from './FeedingScheduleRepo';
import { FenceInspectionRepo } from './FenceInspectionRepo';
import { FenceSectionRepo } from './FenceSectionRepo';
import { IncidentRepo } from './IncidentRepo';
import { InventoryItemRepo } from './InventoryItemRepo';
import { MedicalRecordRepo } from './MedicalRecordRepo';
import { MedicineUseRepo } from './MedicineUseRepo';
import { MetadataRepo } from './MetadataRepo';
import { PhotoRepo } from './PhotoRepo';
import { ReportRepo } from './ReportRepo';
import { ReserveRepo } from './ReserveRepo';
import { SearchRepo } from './SearchRepo';
import { ShiftRepo } from './ShiftRepo';
import { SightingRepo } from './SightingRepo';
import type { SqlExecutor } from './SqlExecutor';
import { StaffRepo } from './StaffRepo';
import { StockMovementRepo } from './StockMovementRepo';
import { TaskRepo } from './TaskRepo';
import { TreatmentCourseRepo } from './TreatmentCourseRepo';

export function createRepo(db: SqlExecutor): Repo {
  const tables = {
    reserve: new ReserveRepo(db),
    drafts: new DraftRepo(db),
    staff: new StaffRepo(db),
    shifts: new ShiftRepo(db),
    tasks: new TaskRepo(db),
    elephants: new ElephantRepo(db),
    photos: new PhotoRepo(db),
    sightings: new SightingRepo(db),
    medicalRecords: new MedicalRecordRepo(db),
    medicineUses: new MedicineUseRepo(db),
    feedingSchedules: new FeedingScheduleRepo(db),
    feedingLogs: new FeedingLogRepo(db),
    treatmentCourses: new TreatmentCourseRepo(db),
    doses: new DoseRepo(db),
    items: new InventoryItemRepo(db),
    stockMovements: new StockMovementRepo(db),
    incidents: new IncidentRepo(db),
    carcasses: new CarcassRepo(db),
    fences: new FenceSectionRepo(db),
    fenceInspections: new FenceInspectionRepo(db),
    alerts: new AlertRepo(db),
  };
  const definitions = Object.values(tables).map((table) => table.definition);
  return {
    ...tables,
    metadata: new MetadataRepo(db),
    dashboard: new DashboardRepo(db),
    reports: new ReportRepo(db),
    search: new SearchRepo(db),
    exports: new ExportRepo(db, definitions),
  };
}
