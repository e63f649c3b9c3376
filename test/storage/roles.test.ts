import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { SAMPLE_ANSWERS } from '../../dev/samples/SampleReserve';
import { createExport } from '../../src/services/export/createExport';
import {
  createReserve,
  setInitialPin,
} from '../../src/services/reserve/commands';
import { createBackup } from '../../src/services/storage/createBackup';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { createSampleReserve } from '../repo/createSampleReserve';
import { createFileDevice } from '../support/createTestDevice';
import { LOCKED_MANAGER, MANAGER } from '../support/TestReserve';

/**
 * `pin` asks for the PIN. A manager who has just entered it may do everything.
 */
const EXPECTED_ANSWERS = `
  action                 ranger  locked  manager
  completeOccurrence     yes     pin     yes
  skipOccurrence         yes     pin     yes
  completeRound          yes     pin     yes
  undoOccurrences        yes     pin     yes
  undoRound              yes     pin     yes
  saveFeedingSchedule    no      pin     yes
  deleteFeedingSchedule  no      pin     yes
  saveTreatmentCourse    no      pin     yes
  stopTreatmentCourse    no      pin     yes
  deleteTreatmentCourse  no      pin     yes
  saveElephant           no      pin     yes
  markElephantDeceased   no      pin     yes
  deleteElephant         no      pin     yes
  saveMedicalRecord      yes     pin     yes
  deleteMedicalRecord    no      pin     yes
  saveSighting           yes     pin     yes
  deleteSighting         no      pin     yes
  saveItem               no      pin     yes
  adjustStock            yes     pin     yes
  saveStockCount         no      pin     yes
  deleteItem             no      pin     yes
  saveFence              no      pin     yes
  deleteFence            no      pin     yes
  saveInspection         yes     pin     yes
  deleteInspection       no      pin     yes
  saveIncident           yes     pin     yes
  setIncidentStatus      yes     pin     yes
  deleteIncident         no      pin     yes
  saveCarcass            yes     pin     yes
  deleteCarcass          no      pin     yes
  saveStaff              no      pin     yes
  deleteStaff            no      pin     yes
  saveTask               no      pin     yes
  advanceTask            yes     pin     yes
  cancelTask             no      pin     yes
  reopenTask             no      pin     yes
  deleteTask             no      pin     yes
  saveShift              no      pin     yes
  deleteShift            no      pin     yes
  copyPreviousWeek       no      pin     yes
  repeatShift            no      pin     yes
  importRows             no      pin     yes
  markAlertsRead         yes     pin     yes
  saveDraft              yes     yes     yes
  discardDraft           yes     yes     yes
  addDraftPhoto          yes     yes     yes
  createReserve          yes     yes     yes
  setInitialPin          yes     yes     yes
  confirmClock           yes     yes     yes
  renameReserve          no      pin     yes
  changePin              no      pin     pin
  resetPin               no      pin     pin
  createRecoveryCode     no      pin     pin
  recordBackup           no      pin     pin
  backup                 no      pin     pin
  export                 no      pin     pin
  restore                no      pin     pin
  erase                  no      pin     pin`
  .trim()
  .split('\n')
  .slice(1)
  .map((line) => line.trim().split(/ +/));

const ANSWERS_BY_REASON = { role: 'no', pinRequired: 'pin' };

let reserve;
let samples;
let backup;

const STORAGE_ACTIONS = {
  backup: (actor) => createBackup(reserve.services, actor, ''),
  export: (actor) => createExport(reserve.services, actor, null),
  restore: (actor) =>
    reserve.services.storage.stageRestore(actor, { ...backup, passphrase: '' }),
  erase: (actor) => reserve.services.storage.commitErase(actor),
};

beforeAll(async () => {
  ({ reserve, samples } = await createSampleReserve({
    device: createFileDevice(),
  }));
  backup = await STORAGE_ACTIONS.backup(VERIFIED_MANAGER);
});

async function getAnswer(name, actor) {
  if (name in STORAGE_ACTIONS) {
    return STORAGE_ACTIONS[name](actor).then(
      () => 'yes',
      (error) => ANSWERS_BY_REASON[error.reason] ?? error,
    );
  }
  const { command, prepareInput } = COMMAND_SAMPLES[name];
  const result = await reserve.runCommand(
    command,
    await prepareInput(samples),
    { actor, answers: SAMPLE_ANSWERS },
  );
  return result.status === 'saved'
    ? 'yes'
    : (ANSWERS_BY_REASON[result.reason] ?? result);
}

test('the table has a row for every command and storage action', () => {
  expect(EXPECTED_ANSWERS.map(([name]) => name).sort()).toEqual(
    Object.keys({ ...COMMAND_SAMPLES, ...STORAGE_ACTIONS }).sort(),
  );
});

test.each(EXPECTED_ANSWERS)(
  '%s: ranger %s, locked manager %s, manager %s',
  async (name, ...expectedAnswers) => {
    const answers = [];
    for (const actor of [
      samples.ranger,
      LOCKED_MANAGER,
      MANAGER,
      VERIFIED_MANAGER,
    ]) {
      answers.push(await getAnswer(name, actor));
    }

    expect(answers).toEqual([...expectedAnswers, 'yes']);
  },
);

test.each(Object.entries({ createReserve, setInitialPin }))(
  '%s is refused once a PIN exists',
  async (_, command) => {
    const result = await reserve.runCommand(command, {
      name: 'Another reserve',
      pin: '9999',
      repeatedPin: '9999',
    });

    expect(result.status).toBe('forbidden');
  },
);
