import type { CareKind, RoundKey } from './care';
import type { Entity, Instant, LocalDate, Period } from './common';
import type { HealthStatus } from './elephants';
import type { ItemCategory } from './inventory';

export const PROFILE_TABS = [
  'overview',
  'health',
  'feeding',
  'incidents',
] as const;
export type ProfileTab = (typeof PROFILE_TABS)[number];

export type HubName = 'care' | 'patrol' | 'team';

export type ImportListName = 'elephants' | 'staff' | 'items' | 'fences';

/** Without `id` the form creates a record. */
type FormParams = Partial<Entity>;

/** Routes carry ids, never records. */
export type RouteParams = {
  FirstRun: undefined;
  PinSetup: undefined;
  Recovery: undefined;

  Dashboard: undefined;
  Hub: { hub: HubName };
  WhosOn: undefined;
  Search: undefined;
  Help: undefined;
  Alerts: undefined;
  AlertGroup: { groupId: string };
  Handover: undefined;

  Elephants: { healthStatus?: HealthStatus };
  ElephantForm: FormParams;
  ElephantProfile: Entity & { tab?: ProfileTab };
  Herds: undefined;
  Herd: { herd: string };
  NotSeen: undefined;
  Identify: undefined;
  SightingForm: FormParams & { elephantId?: string; herd?: string };
  MedicalRecord: Entity;
  MedicalRecordForm: FormParams & { elephantId: string };

  FeedingScheduleForm: FormParams & { elephantId?: string };
  CourseForm: FormParams & { elephantId: string; medicalRecordId?: string };
  Rounds: { kind: CareKind };
  Round: RoundKey & { kind: CareKind };
  Occurrence: Entity & { kind: CareKind; doneAt?: Instant };

  Inventory: { isLow?: boolean };
  Item: Entity;
  ItemForm: FormParams & { category?: ItemCategory };
  StockAdjustment: { itemId: string };
  StockOutlook: undefined;
  StockCount: undefined;

  Incidents: { isOpen?: boolean };
  Incident: Entity;
  IncidentForm: FormParams & { elephantId?: string };
  CarcassForm: { incidentId: string };
  Fences: { isNotOk?: boolean };
  Fence: Entity;
  FenceForm: FormParams;
  InspectionForm: FormParams & { fenceId: string };
  FenceRound: undefined;

  StaffList: undefined;
  StaffDetail: Entity;
  StaffForm: FormParams;
  Tasks: undefined;
  Task: Entity;
  TaskForm: FormParams & { assigneeId?: string };
  Schedule: undefined;
  ShiftForm: FormParams & { staffId?: string; date?: LocalDate };
  ShiftPatternForm: { firstDate: LocalDate };

  Reports: undefined;
  Export: Period;
  Settings: undefined;
  ReserveNameForm: { name: string };
  ChangePin: undefined;
  Backup: undefined;
  Restore: undefined;
  Import: { list?: ImportListName };
};

/** The arguments of `navigate`. */
export type Destination = {
  [Name in keyof RouteParams]: RouteParams[Name] extends undefined
    ? [Name]
    : [Name, RouteParams[Name]];
}[keyof RouteParams];
