import { toFenceValues } from '../../src/rules/fences';
import { FENCE_STATUSES } from '../../src/types/fences';
import { INCIDENT_STATUSES, SEVERITIES } from '../../src/types/incidents';
import { TASK_REPEATS } from '../../src/types/tasks';
import { getWeekStart } from '../../src/utils/dates';
import { buildIdInput, DAY_SETS, TIMES } from './InputPicker';

/** The commands outside `CARE_INPUTS`, in the same form. */
export const PATROL_INPUTS = {
  saveFence: [
    3,
    (picker) => ({
      ...toFenceValues(null),
      id: picker.pickRowToSave('fenceSection').id,
      name: 'North Ridge',
      lengthKm: '2',
      inspectionIntervalDays: picker.pickOne(['', '1', '7']),
    }),
  ],
  saveInspection: [
    5,
    (picker) => {
      const fenceId = picker.pickId('fenceSection');
      const { id, voltageKv = picker.pickOne([null, 0, 4.9, 7]) } =
        picker.pickRowToSave(
          'fenceInspection',
          (row) => row.fenceId === fenceId,
        );
      return {
        id,
        fenceId,
        status: picker.pickOne(['ok', ...FENCE_STATUSES]),
        voltageKv: String(voltageKv ?? ''),
        note: '',
        createsIncident: picker.pickOne([true, false]),
        repairAssigneeId: picker.pickOptionalId('staff'),
      };
    },
  ],
  saveIncident: [
    5,
    (picker) => ({
      id: picker.pickRowToSave('incident').id,
      type: picker.pickOne(['death', 'injury']),
      severity: picker.pickOne(SEVERITIES),
      occurredAt: picker.pickInstant([0, 0, -30, 1]),
      location: 'East Dam',
      elephantId: picker.pickOptionalId('elephant'),
      fenceId: picker.pickOptionalId('fenceSection'),
      description: '',
      photoUris: picker.pickPhotoUris(),
    }),
  ],
  setIncidentStatus: [
    2,
    (picker) => ({
      id: picker.pickId('incident'),
      status: picker.pickOne(INCIDENT_STATUSES),
    }),
  ],
  saveCarcass: [
    2,
    (picker) => ({
      incidentId: picker.pickId('incident', ({ type }) => type === 'death'),
      elephantId: picker.pickOptionalId('elephant'),
      foundOn: picker.snapshot.today,
      location: '',
      sex: 'unknown',
      ageClass: 'adult',
      decay: 'fresh',
      deathType: 'natural',
      cause: '',
      ivory: 'intact',
    }),
  ],
  saveStaff: [
    3,
    (picker) => ({
      id: picker.pickRowToSave('staff').id,
      name: 'Kilo 1',
      role: 'ranger',
      callSign: '',
      active: picker.pickOne([true, true, false]),
    }),
  ],
  saveTask: [
    5,
    (picker) => ({
      id: picker.pickRowToSave('task').id,
      title: 'Sweep for snares',
      description: '',
      assigneeId: picker.pickId('staff'),
      dueAt: picker.pickInstant([-30, 0, 1, 30]),
      priority: 'normal',
      elephantId: picker.pickOptionalId('elephant'),
      fenceId: picker.pickOptionalId('fenceSection'),
      repeat: picker.pickOne(TASK_REPEATS),
    }),
  ],
  advanceTask: [
    4,
    (picker) => {
      const { id, status } = picker.pickOne(picker.listRows('task'));
      return { id, fromStatus: status };
    },
  ],
  saveShift: [
    4,
    (picker) => ({
      id: picker.pickRowToSave('shift').id,
      staffId: picker.pickId('staff'),
      start: picker.pickInstant([-8, 0, 8]),
      end: picker.pickInstant([0, 8, 30]),
      area: '',
    }),
  ],
  repeatShift: [
    2,
    (picker) => ({
      staffIds: picker.pickSome(picker.listIds('staff'), 2),
      days: picker.pickOne(DAY_SETS),
      startTime: picker.pickOne(TIMES),
      endTime: picker.pickOne(TIMES),
      firstDate: picker.pickDate([-7, 0]),
      weekCount: '1',
      area: '',
    }),
  ],
  copyPreviousWeek: [
    2,
    (picker) => ({ weekStart: getWeekStart(picker.pickDate([0, 7])) }),
  ],
  markAlertsRead: [2, (picker) => ({ id: picker.pickId('alert') })],
  saveDraft: [
    2,
    (picker) => ({
      id: picker.pickRowToSave('draft').id,
      title: 'Unsaved form',
      routeName: 'IncidentForm',
      routeParams: {},
      formValues: {},
    }),
  ],
  addDraftPhoto: [
    3,
    (picker) => ({
      draftId: picker.pickId('draft'),
      dataUri: 'data:image/jpeg;base64,AAAA',
    }),
  ],
  confirmClock: [8, () => ({})],
  discardDraft: [1, buildIdInput('draft')],
  deleteFence: [1, buildIdInput('fenceSection')],
  deleteInspection: [1, buildIdInput('fenceInspection')],
  deleteIncident: [1, buildIdInput('incident')],
  deleteCarcass: [1, buildIdInput('carcass')],
  deleteStaff: [1, buildIdInput('staff')],
  cancelTask: [1, buildIdInput('task')],
  reopenTask: [1, buildIdInput('task')],
  deleteTask: [1, buildIdInput('task')],
  deleteShift: [1, buildIdInput('shift')],
};
