import * as alerts from '../../src/services/alerts/queries';
import * as care from '../../src/services/care/queries';
import {
  listElephants,
  listElephantsByLastContact,
  listHerds,
} from '../../src/services/elephants/queries';
import { listFences, listInspections } from '../../src/services/fences/queries';
import * as handover from '../../src/services/handover/queries';
import { listIncidents } from '../../src/services/incidents/queries';
import * as inventory from '../../src/services/inventory/queries';
import { listMedicalRecords } from '../../src/services/medical/queries';
import { createItemOptions } from '../../src/services/optionSources';
import * as shifts from '../../src/services/shifts/queries';
import { listSightings } from '../../src/services/sightings/queries';
import { listStaff } from '../../src/services/staff/queries';
import { listTasks } from '../../src/services/tasks/queries';
import { getWeekStart } from '../../src/utils/dates';
import { definePagedSample } from './QuerySample';
import { getFirstRow } from './sampleIds';
import type { SampleReserve } from './SampleReserve';

async function findAlertGroup(
  reserve: SampleReserve,
): Promise<[groupId: string]> {
  const { rows } = await reserve.runRepoJob((repo) =>
    repo.alerts.listGroups(false, { limit: 1000 }),
  );
  return [
    getFirstRow({ rows: rows.filter(({ groupSize }) => groupSize > 1) })
      .groupId,
  ];
}

export const HANDOVER_SAMPLES = {
  listStaffOnDuty: definePagedSample(handover.listStaffOnDuty, () => []),
  listElephantsToWatch: definePagedSample(
    handover.listElephantsToWatch,
    () => [],
  ),
  listRecentFeedingConcerns: definePagedSample(
    handover.listRecentFeedingConcerns,
    () => [24],
  ),
  listRecentIncidents: definePagedSample(handover.listRecentIncidents, () => [
    24,
  ]),
  listOlderOpenIncidents: definePagedSample(
    handover.listOlderOpenIncidents,
    () => [24],
  ),
  listRecentMedicalRecords: definePagedSample(
    handover.listRecentMedicalRecords,
    () => [24],
  ),
  listRecentFenceFaults: definePagedSample(
    handover.listRecentFenceFaults,
    () => [24],
  ),
  listPressingTasks: definePagedSample(handover.listPressingTasks, () => [24]),
};

/**
 * The paged queries outside the handover. A key is the query's name, then any
 * variant.
 */
export const LIST_SAMPLES = {
  listAlertGroups: definePagedSample(alerts.listAlertGroups, () => [false]),
  'listAlertGroups, unread': definePagedSample(alerts.listAlertGroups, () => [
    true,
  ]),
  listAlertsInGroup: definePagedSample(
    alerts.listAlertsInGroup,
    findAlertGroup,
  ),

  listElephants: definePagedSample(listElephants, () => [{}]),
  'listElephants, search': definePagedSample(listElephants, () => [
    { search: 'a' },
  ]),
  'listElephants, no hit': definePagedSample(listElephants, () => [
    { search: 'zzqx' },
  ]),
  'listElephants, by sex': definePagedSample(listElephants, () => [
    { sex: 'F' },
  ]),
  'listElephants, by herd': definePagedSample(listElephants, ({ ids }) => [
    { herd: ids.herd },
  ]),
  'listElephants, by health': definePagedSample(listElephants, () => [
    { healthStatus: 'monitor' },
  ]),
  listElephantsByLastContact: definePagedSample(
    listElephantsByLastContact,
    () => [],
  ),
  listHerds: definePagedSample(listHerds, () => []),
  listSightings: definePagedSample(listSightings, ({ ids }) => [ids.adultId]),
  listMedicalRecords: definePagedSample(listMedicalRecords, ({ ids }) => [
    ids.calfId,
  ]),
  listRoundOccurrences: definePagedSample(
    care.listRoundOccurrences,
    ({ round }) => ['feeding', round],
  ),
  listFeedingLog: definePagedSample(care.listFeedingLog, ({ ids }) => [
    ids.calfId,
  ]),

  listItems: definePagedSample(inventory.listItems, () => [{}]),
  'listItems, low': definePagedSample(inventory.listItems, () => [
    { isLow: true },
  ]),
  'listItems, no hit': definePagedSample(inventory.listItems, () => [
    { search: 'zzqx' },
  ]),
  'listOptions, medicines': definePagedSample(
    createItemOptions('medical').listOptions,
    () => [''],
  ),
  listExpiringItems: definePagedSample(inventory.listExpiringItems, () => []),
  listStockMovements: definePagedSample(
    inventory.listStockMovements,
    ({ ids }) => [ids.foodId],
  ),

  listIncidents: definePagedSample(listIncidents, () => [{}]),
  'listIncidents, open': definePagedSample(listIncidents, () => [
    { isOpen: true },
  ]),
  'listIncidents, by elephant': definePagedSample(listIncidents, ({ ids }) => [
    { elephantId: ids.adultId },
  ]),
  listFences: definePagedSample(listFences, () => [{}]),
  'listFences, not ok': definePagedSample(listFences, () => [
    { isNotOk: true },
  ]),
  listInspections: definePagedSample(listInspections, ({ ids }) => [
    ids.fenceId,
  ]),

  listStaff: definePagedSample(listStaff, () => [{}]),
  listRoster: definePagedSample(shifts.listRoster, ({ today }) => [
    getWeekStart(today),
  ]),
  listUpcomingShifts: definePagedSample(
    shifts.listUpcomingShifts,
    ({ ids }) => [ids.rangerId],
  ),
  'listTasks, open': definePagedSample(listTasks, () => [{ isOpen: true }]),
  'listTasks, closed': definePagedSample(listTasks, () => [{ isOpen: false }]),
  'listTasks, by assignee': definePagedSample(listTasks, ({ ids }) => [
    { isOpen: false, assigneeId: ids.rangerId },
  ]),
};

export const PAGED_QUERY_SAMPLES = { ...HANDOVER_SAMPLES, ...LIST_SAMPLES };
