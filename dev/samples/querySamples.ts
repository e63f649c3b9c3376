import { findAlertSummary } from '../../src/services/alerts/queries';
import * as care from '../../src/services/care/queries';
import { getSavedValue } from '../../src/services/command';
import * as drafts from '../../src/services/drafts/queries';
import * as elephants from '../../src/services/elephants/queries';
import * as fences from '../../src/services/fences/queries';
import * as incidents from '../../src/services/incidents/queries';
import * as inventory from '../../src/services/inventory/queries';
import * as medical from '../../src/services/medical/queries';
import { findPhotoData } from '../../src/services/photos';
import { getReport } from '../../src/services/reports/queries';
import {
  getDashboard,
  getReserveInfo,
  searchRecords,
} from '../../src/services/reserve/queries';
import { findShift } from '../../src/services/shifts/queries';
import { findSighting } from '../../src/services/sightings/queries';
import * as staff from '../../src/services/staff/queries';
import { findTask } from '../../src/services/tasks/queries';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { getTrailingPeriod } from '../../src/utils/dates';
import { CARE_COMMAND_SAMPLES } from './careCommands';
import { ELEPHANT_COMMAND_SAMPLES } from './elephantCommands';
import { PATROL_COMMAND_SAMPLES } from './patrolCommands';
import {
  defineQuerySample,
  defineRecordSample,
  type QuerySample,
} from './QuerySample';
import { RESERVE_COMMAND_SAMPLES } from './reserveCommands';
import type { SampleReserve } from './SampleReserve';
import { TEAM_COMMAND_SAMPLES } from './teamCommands';

async function addPhoto(reserve: SampleReserve): Promise<[photoUri: string]> {
  const { command, prepareInput } = RESERVE_COMMAND_SAMPLES.addDraftPhoto;
  const result = await reserve.services.runner.runCommand(
    VERIFIED_MANAGER,
    command,
    await prepareInput(reserve),
  );
  return [String(getSavedValue(result))];
}

/**
 * The queries that are not paged. A key is the query's name, then any variant.
 */
export const QUERY_SAMPLES: Record<string, QuerySample> = {
  getDashboard: defineQuerySample(getDashboard, () => []),
  getReserveInfo: defineQuerySample(getReserveInfo, () => []),
  findAlertSummary: defineQuerySample(findAlertSummary, () => []),
  listMyDrafts: defineQuerySample(drafts.listMyDrafts, () => []),
  findDraft: defineRecordSample(
    drafts.findDraft,
    RESERVE_COMMAND_SAMPLES.saveDraft,
  ),
  findPhotoData: defineQuerySample(findPhotoData, addPhoto),
  searchRecords: defineQuerySample(searchRecords, () => ['ma', null]),
  'searchRecords, no hit': defineQuerySample(searchRecords, () => [
    'zzqx',
    null,
  ]),
  'searchRecords, one kind': defineQuerySample(searchRecords, () => [
    'at',
    'task',
  ]),
  'getReport, 90 days': defineQuerySample(getReport, ({ today }) => [
    getTrailingPeriod(today, 90),
  ]),

  findElephant: defineQuerySample(elephants.findElephant, ({ ids }) => [
    ids.calfId,
  ]),
  listElephantsByIds: defineQuerySample(
    elephants.listElephantsByIds,
    ({ ids }) => [[ids.calfId, ids.adultId]],
  ),
  countActiveElephants: defineQuerySample(
    elephants.countActiveElephants,
    () => [],
  ),
  listHerdNames: defineQuerySample(elephants.listHerdNames, () => []),
  listHerdMemberIds: defineQuerySample(
    elephants.listHerdMemberIds,
    ({ ids }) => [ids.herd],
  ),
  getFamily: defineQuerySample(elephants.getFamily, ({ ids }) => [
    ids.calfId,
    ids.adultId,
  ]),
  listIdentityCandidates: defineQuerySample(
    elephants.listIdentityCandidates,
    () => [],
  ),
  findSighting: defineRecordSample(
    findSighting,
    ELEPHANT_COMMAND_SAMPLES.saveSighting,
  ),
  findMedicalRecord: defineRecordSample(
    medical.findMedicalRecord,
    ELEPHANT_COMMAND_SAMPLES.saveMedicalRecord,
  ),
  getGrowth: defineQuerySample(medical.getGrowth, ({ ids }) => [ids.calfId]),

  listRounds: defineQuerySample(care.listRounds, ({ today }) => [
    'feeding',
    today,
  ]),
  'listRounds, doses': defineQuerySample(care.listRounds, ({ today }) => [
    'dose',
    today,
  ]),
  getRoundOverview: defineQuerySample(care.getRoundOverview, ({ round }) => [
    'feeding',
    round,
  ]),
  findOccurrence: defineQuerySample(care.findOccurrence, ({ ids }) => [
    'feeding',
    ids.feedingId,
  ]),
  listDailyIntake: defineQuerySample(care.listDailyIntake, ({ ids }) => [
    ids.calfId,
  ]),
  listFeedingSchedules: defineQuerySample(
    care.listFeedingSchedules,
    ({ ids }) => [ids.calfId],
  ),
  findFeedingSchedule: defineQuerySample(
    care.findFeedingSchedule,
    ({ ids }) => [ids.scheduleId],
  ),
  findTreatmentCourse: defineRecordSample(
    care.findTreatmentCourse,
    CARE_COMMAND_SAMPLES.saveTreatmentCourse,
  ),
  listTreatmentCourses: defineQuerySample(
    care.listTreatmentCourses,
    ({ ids }) => [ids.calfId],
  ),

  findItem: defineQuerySample(inventory.findItem, ({ ids }) => [ids.foodId]),
  findEditableItem: defineQuerySample(inventory.findEditableItem, ({ ids }) => [
    ids.foodId,
  ]),
  listStockOutlook: defineQuerySample(inventory.listStockOutlook, () => [14]),

  findIncident: defineRecordSample(
    incidents.findIncident,
    PATROL_COMMAND_SAMPLES.saveIncident,
  ),
  listRecentLocations: defineQuerySample(
    incidents.listRecentLocations,
    () => [],
  ),
  findFence: defineQuerySample(fences.findFence, ({ ids }) => [ids.fenceId]),
  listFenceSegments: defineQuerySample(fences.listFenceSegments, () => []),
  findInspection: defineRecordSample(
    fences.findInspection,
    PATROL_COMMAND_SAMPLES.saveInspection,
  ),
  listVoltages: defineQuerySample(fences.listVoltages, ({ ids }) => [
    ids.fenceId,
  ]),

  findStaff: defineQuerySample(staff.findStaff, ({ ids }) => [ids.rangerId]),
  listStaffByIds: defineQuerySample(staff.listStaffByIds, ({ ids }) => [
    [ids.rangerId],
  ]),
  findShift: defineRecordSample(findShift, TEAM_COMMAND_SAMPLES.saveShift),
  findTask: defineRecordSample(findTask, TEAM_COMMAND_SAMPLES.saveTask),
};
