import type { ComponentType } from 'react';
import type { ScreenProps } from '../hooks/useAppNavigation';
import { AlertGroupScreen } from '../screens/Alerts/AlertGroupScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { RestoreScreen } from '../screens/Backup/RestoreScreen';
import { CourseFormScreen } from '../screens/Care/CourseFormScreen';
import { FeedingScheduleFormScreen } from '../screens/Care/FeedingScheduleFormScreen';
import { OccurrenceScreen } from '../screens/Care/OccurrenceScreen';
import { RoundScreen } from '../screens/Care/RoundScreen';
import { RoundsScreen } from '../screens/Care/RoundsScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { ElephantProfileScreen } from '../screens/ElephantProfile/ElephantProfileScreen';
import { ElephantFormScreen } from '../screens/Elephants/ElephantFormScreen';
import { ElephantsScreen } from '../screens/Elephants/ElephantsScreen';
import { FenceFormScreen } from '../screens/Fences/FenceFormScreen';
import { FenceRoundScreen } from '../screens/Fences/FenceRoundScreen';
import { FenceScreen } from '../screens/Fences/FenceScreen';
import { FencesScreen } from '../screens/Fences/FencesScreen';
import { InspectionFormScreen } from '../screens/Fences/InspectionFormScreen';
import { HandoverScreen } from '../screens/Handover/HandoverScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { HerdScreen } from '../screens/Herds/HerdScreen';
import { HerdsScreen } from '../screens/Herds/HerdsScreen';
import { HubScreen } from '../screens/Hub/HubScreen';
import { IdentifyScreen } from '../screens/Identify/IdentifyScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { CarcassFormScreen } from '../screens/Incidents/CarcassFormScreen';
import { IncidentFormScreen } from '../screens/Incidents/IncidentFormScreen';
import { IncidentScreen } from '../screens/Incidents/IncidentScreen';
import { IncidentsScreen } from '../screens/Incidents/IncidentsScreen';
import { ItemFormScreen } from '../screens/Inventory/ItemFormScreen';
import { ItemScreen } from '../screens/Inventory/ItemScreen';
import { ItemsScreen } from '../screens/Inventory/ItemsScreen';
import { StockAdjustmentScreen } from '../screens/Inventory/StockAdjustmentScreen';
import { StockCountScreen } from '../screens/Inventory/StockCountScreen';
import { StockOutlookScreen } from '../screens/Inventory/StockOutlookScreen';
import { MedicalRecordFormScreen } from '../screens/Medical/MedicalRecordFormScreen';
import { MedicalRecordScreen } from '../screens/Medical/MedicalRecordScreen';
import { ExportScreen } from '../screens/Reports/ExportScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import { ShiftFormScreen } from '../screens/Schedule/ShiftFormScreen';
import { ShiftPatternFormScreen } from '../screens/Schedule/ShiftPatternFormScreen';
import { RecordSearchScreen } from '../screens/Search/RecordSearchScreen';
import { ChangePinScreen } from '../screens/Settings/ChangePinScreen';
import { ReserveNameFormScreen } from '../screens/Settings/ReserveNameFormScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { FirstRunScreen } from '../screens/Setup/FirstRunScreen';
import { PinSetupScreen } from '../screens/Setup/PinSetupScreen';
import { RecoveryScreen } from '../screens/Setup/RecoveryScreen';
import { NotSeenScreen } from '../screens/Sightings/NotSeenScreen';
import { SightingFormScreen } from '../screens/Sightings/SightingFormScreen';
import { StaffDetailScreen } from '../screens/Staff/StaffDetailScreen';
import { StaffFormScreen } from '../screens/Staff/StaffFormScreen';
import { StaffListScreen } from '../screens/Staff/StaffListScreen';
import { TaskFormScreen } from '../screens/Tasks/TaskFormScreen';
import { TaskScreen } from '../screens/Tasks/TaskScreen';
import { TasksScreen } from '../screens/Tasks/TasksScreen';
import { WhosOnScreen } from '../screens/WhosOn/WhosOnScreen';
import type { RouteParams } from '../types/routes';

export const SCREENS: {
  [Name in keyof RouteParams]: ComponentType<ScreenProps<Name>>;
} = {
  FirstRun: FirstRunScreen,
  PinSetup: PinSetupScreen,
  Recovery: RecoveryScreen,

  Dashboard: DashboardScreen,
  Hub: HubScreen,
  WhosOn: WhosOnScreen,
  Search: RecordSearchScreen,
  Help: HelpScreen,
  Alerts: AlertsScreen,
  AlertGroup: AlertGroupScreen,
  Handover: HandoverScreen,

  Elephants: ElephantsScreen,
  ElephantForm: ElephantFormScreen,
  ElephantProfile: ElephantProfileScreen,
  Herds: HerdsScreen,
  Herd: HerdScreen,
  NotSeen: NotSeenScreen,
  Identify: IdentifyScreen,
  SightingForm: SightingFormScreen,
  MedicalRecord: MedicalRecordScreen,
  MedicalRecordForm: MedicalRecordFormScreen,

  FeedingScheduleForm: FeedingScheduleFormScreen,
  CourseForm: CourseFormScreen,
  Rounds: RoundsScreen,
  Round: RoundScreen,
  Occurrence: OccurrenceScreen,

  Inventory: ItemsScreen,
  Item: ItemScreen,
  ItemForm: ItemFormScreen,
  StockAdjustment: StockAdjustmentScreen,
  StockOutlook: StockOutlookScreen,
  StockCount: StockCountScreen,

  Incidents: IncidentsScreen,
  Incident: IncidentScreen,
  IncidentForm: IncidentFormScreen,
  CarcassForm: CarcassFormScreen,
  Fences: FencesScreen,
  Fence: FenceScreen,
  FenceForm: FenceFormScreen,
  InspectionForm: InspectionFormScreen,
  FenceRound: FenceRoundScreen,

  StaffList: StaffListScreen,
  StaffDetail: StaffDetailScreen,
  StaffForm: StaffFormScreen,
  Tasks: TasksScreen,
  Task: TaskScreen,
  TaskForm: TaskFormScreen,
  Schedule: ScheduleScreen,
  ShiftForm: ShiftFormScreen,
  ShiftPatternForm: ShiftPatternFormScreen,

  Reports: ReportsScreen,
  Export: ExportScreen,
  Settings: SettingsScreen,
  ReserveNameForm: ReserveNameFormScreen,
  ChangePin: ChangePinScreen,
  Backup: BackupScreen,
  Restore: RestoreScreen,
  Import: ImportScreen,
};
