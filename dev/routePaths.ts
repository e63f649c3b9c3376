import type { RouteParams } from '../src/types/routes';

/**
 * The accessible name of a button or a tab. A string must match the whole name.
 */
export type ControlName = string | RegExp;

type ReserveRoute = Exclude<
  keyof RouteParams,
  'FirstRun' | 'PinSetup' | 'Recovery'
>;

const ELEPHANTS = [/^\d+ elephants?/];
const PROFILE = [...ELEPHANTS, /^Amaroo/];
const MEDICAL_RECORD = [...PROFILE, 'Health', /^Checkup/];
const ROUNDS = [/feedings? due/];
const ROUND = [...ROUNDS, /^21:00 \d/];
const INVENTORY = ['Care', /^Inventory/];
const ITEM = [...INVENTORY, /^Browse pellets/];
const HERDS = ['Patrol', /^Herds/];
const INCIDENTS = ['Patrol', /^Incidents/];
const DEATH_INCIDENT = [/Open incidents/, /^Death/];
const FENCES = ['Patrol', /^Fences/];
const FENCE = [...FENCES, /^East Dam/];
const STAFF = ['Team', /^Staff/];
const TASKS = ['Team', /^Tasks/];
const SCHEDULE = ['Team', /^Schedule/];

/**
 * The taps that lead an unlocked manager from the Dashboard of a generated
 * reserve to each route.
 */
export const ROUTE_PATHS: Record<ReserveRoute, ControlName[]> = {
  Dashboard: [],
  Hub: ['Patrol'],
  WhosOn: [/^Who's On/],
  Search: [/^Search/],
  Help: ['Help'],
  Alerts: [/^Alerts,/],
  AlertGroup: [/^Alerts,/, /^\d+ overdue/],
  Handover: ['Team', /^Handover/],

  Elephants: ELEPHANTS,
  ElephantForm: [...ELEPHANTS, 'Add elephant'],
  ElephantProfile: PROFILE,
  Herds: HERDS,
  Herd: [...HERDS, / elephants · /],
  NotSeen: ['Patrol', /^Not seen/],
  Identify: ['Patrol', /^Identify/],
  SightingForm: [...PROFILE, 'Add sighting'],
  MedicalRecord: MEDICAL_RECORD,
  MedicalRecordForm: [...PROFILE, 'Health', 'Add medical record'],

  FeedingScheduleForm: [...ROUNDS, 'Add feeding schedule'],
  CourseForm: [...MEDICAL_RECORD, 'Start a treatment course'],
  Rounds: ROUNDS,
  Round: ROUND,
  Occurrence: [...ROUND, /^Amaroo/],

  Inventory: INVENTORY,
  Item: ITEM,
  ItemForm: [...INVENTORY, 'Add item'],
  StockAdjustment: [...ITEM, 'Adjust stock'],
  StockOutlook: ['Care', /^Stock outlook/],
  StockCount: [...INVENTORY, 'Stock count'],

  Incidents: INCIDENTS,
  Incident: DEATH_INCIDENT,
  IncidentForm: ['Report incident'],
  CarcassForm: [...DEATH_INCIDENT, 'Edit carcass record'],
  Fences: FENCES,
  Fence: FENCE,
  FenceForm: [...FENCES, 'Add fence section'],
  InspectionForm: [...FENCE, 'Log inspection'],
  FenceRound: [...FENCES, 'Start round'],

  StaffList: STAFF,
  StaffDetail: [...STAFF, /^Bravo 2/],
  StaffForm: [...STAFF, 'Add staff'],
  Tasks: TASKS,
  Task: [...TASKS, / (Open|In progress)/],
  TaskForm: [...TASKS, 'Add task'],
  Schedule: SCHEDULE,
  ShiftForm: [...SCHEDULE, 'Add shift'],
  ShiftPatternForm: [...SCHEDULE, 'Repeat a shift'],

  Reports: ['Reports'],
  Export: ['Reports', 'Export'],
  Settings: ['Settings'],
  ReserveNameForm: ['Settings', 'Rename the reserve'],
  ChangePin: ['Settings', 'Change PIN'],
  Backup: ['Settings', 'Back up'],
  Restore: ['Settings', 'Restore from a backup'],
  Import: ['Settings', 'Import a spreadsheet'],
};
