import fs from 'node:fs';
import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { createBackup } from '../../src/services/storage/createBackup';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { addMilliseconds, MINUTE_MS } from '../../src/utils/dates';
import { createInMemoryDevice } from '../support/createTestDevice';
import { addElephant, addItem, addStaff } from '../support/records';
import { MANAGER, TestReserve } from '../support/TestReserve';
import { AlertModel } from './AlertModel';
import { CARE_INPUTS } from './careInputs';
import { InputPicker, NoCandidateError } from './InputPicker';
import { OccurrenceModel } from './OccurrenceModel';
import { assertPastRatesHold } from './pastRates';
import { PATROL_INPUTS } from './patrolInputs';
import { assertEqual, readSnapshot } from './snapshot';
import * as invariants from './stateInvariants';

const DAY_MINUTES = 24 * 60;
const WAIT_MINUTES = [
  1,
  9,
  30,
  59,
  60,
  60,
  180,
  180,
  420,
  420,
  1000,
  DAY_MINUTES,
  3 * DAY_MINUTES,
];
const JUMP_MINUTES = [
  3,
  90,
  90,
  600,
  DAY_MINUTES,
  DAY_MINUTES,
  3 * DAY_MINUTES,
  37 * DAY_MINUTES,
];
const TIME_ZONES = [
  'Africa/Nairobi',
  'Europe/London',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const INJECTED_ERROR = new Error('disk I/O error');

export const COMMAND_INPUTS = { ...CARE_INPUTS, ...PATROL_INPUTS };

/**
 * Steps that are not commands, in the same form. Each names a method of
 * `ModelRun`.
 */
export const EVENT_INPUTS = {
  advanceClock: [30, (picker) => picker.pickOne(WAIT_MINUTES)],
  shiftClock: [
    6,
    (picker) => picker.pickOne(JUMP_MINUTES) * picker.pickOne([1, -1]),
  ],
  changeTimeZone: [5, (picker) => picker.pickOne(TIME_ZONES)],
  restartApp: [4, () => null],
  saveBackup: [1, () => null],
  restoreBackup: [1, () => null],
};

/**
 * One reserve under random use. Every invariant is checked after every step.
 */
export class ModelRun {
  models = [new OccurrenceModel(), new AlertModel()];
  /** One entry for each step that ran. */
  log = [];

  static async create(startAt) {
    setTimeZone('Europe/London');
    const device = createInMemoryDevice();
    device.clock.now = startAt;
    const run = new ModelRun();
    run.reserve = await TestReserve.create(device);
    await addElephant(run.reserve);
    await addStaff(run.reserve);
    await addItem(run.reserve);
    await addItem(run.reserve, { name: 'Dewormer', category: 'medical' });
    run.snapshot = readSnapshot(run.reserve);
    await run.saveBackup();
    return run;
  }

  advanceClock(minutes) {
    this.reserve.clock.advance(minutes * MINUTE_MS);
  }

  shiftClock(minutes) {
    const { clock } = this.reserve;
    clock.now = addMilliseconds(clock.now, minutes * MINUTE_MS);
  }

  changeTimeZone(timeZone) {
    setTimeZone(timeZone);
  }

  async restartApp() {
    this.reserve = new TestReserve(this.reserve.device);
    await this.reserve.services.storage.open();
  }

  async saveBackup() {
    const { path } = await createBackup(
      this.reserve.services,
      VERIFIED_MANAGER,
      '',
    );
    this.backup = {
      bytes: fs.readFileSync(path),
      snapshot: this.snapshot,
      models: copyModels(this.models),
    };
  }

  async restoreBackup() {
    const { storage, device } = this.reserve.services;
    const path = await device.files.createTemporaryPath('backup.db');
    fs.writeFileSync(path, this.backup.bytes);
    await storage.stageRestore(VERIFIED_MANAGER, { path, passphrase: '' });
    await storage.commitRestore();
    await this.restartApp();
    this.snapshot = this.backup.snapshot;
    this.models = copyModels(this.backup.models);
    assertEqual('The restored rows differ', readSnapshot(this.reserve).tables, {
      ...this.snapshot.tables,
      draft: [],
      photo: this.snapshot.photo.filter(({ draftId }) => !draftId),
    });
  }

  /** Answers each question at random, and cancels one in six. */
  async runCommand(name, input, actor, picker, failureIndex) {
    const answers = {};
    for (;;) {
      this.injectFailure(failureIndex);
      const result = await this.reserve.runCommand(
        COMMAND_SAMPLES[name].command,
        input,
        { actor, answers },
      );
      if (
        !result.question?.choices.length ||
        picker.pickOne([0, 1, 2, 3, 4, 5]) === 0
      ) {
        return { ...result, answers };
      }
      answers[result.key] =
        result.question.requiredText ??
        picker.pickOne(result.question.choices).value;
    }
  }

  /** The app runs an alert pass when it opens and each minute. */
  async runEvent(name, input, failureIndex) {
    await this[name](input);
    this.injectFailure(failureIndex);
    await this.reserve.services.runner.runAlertPass();
    return { status: 'saved', answers: {} };
  }

  /**
   * Fails the statement at `failureIndex` from now on, or none if it is null.
   */
  injectFailure(failureIndex) {
    const { databases } = this.reserve.device;
    databases.statements = [];
    databases.getFailure = (text) =>
      databases.statements.length - 1 === failureIndex && text !== 'ROLLBACK'
        ? INJECTED_ERROR
        : undefined;
  }

  /** Does nothing if the reserve has no record for the step to act on. */
  async runStep({ name, integers, isRanger, failureIndex }) {
    const picker = new InputPicker(this.snapshot, integers);
    const [, buildInput] = EVENT_INPUTS[name] ?? COMMAND_INPUTS[name];
    let input;
    let actor = MANAGER;
    try {
      input = buildInput(picker);
      if (isRanger) {
        actor = {
          id: picker.pickId('staff', ({ active }) => active),
          role: 'ranger',
          pinState: 'locked',
        };
      }
    } catch (error) {
      if (error instanceof NoCandidateError) {
        return;
      }
      throw error;
    }
    const {
      status,
      answers,
      error: commandError,
    } = name in EVENT_INPUTS
      ? await this.runEvent(name, input, failureIndex)
      : await this.runCommand(name, input, actor, picker, failureIndex);
    this.injectFailure(null);
    const pass = this.reserve.alertPassOutcomes.splice(0).at(-1);
    this.log.push({
      now: this.reserve.clock.now,
      name,
      status,
      role: actor.role,
      input,
      answers,
      pass,
    });
    const failure = commandError ?? pass?.error;
    if (failure && failure !== INJECTED_ERROR) {
      throw failure;
    }
    await this.assertInvariants(actor, this.log.at(-1));
  }

  async assertInvariants(actor, { name, input, status, answers, pass }) {
    const { reserve, snapshot: before } = this;
    const after = readSnapshot(reserve);
    const isSaved = status === 'saved';
    const transition = {
      before,
      after,
      name,
      input,
      isClockConfirmed: isSaved && 'clock' in answers,
      isPassFinished: isSaved && pass?.status === 'finished',
      isDateCertain: isSaved && pass?.clockProblem === null,
    };
    if (!isSaved) {
      assertEqual(
        'A command that was not saved changed rows',
        after.tables,
        before.tables,
      );
    }
    invariants.assertStockIsBalanced(after);
    invariants.assertNoShiftsOverlap(after);
    invariants.assertNothingIsOrphaned(after, reserve);
    invariants.assertAlertGroupSizes(after);
    this.models.forEach((model) => model.assertTransition(transition));
    await reserve.runQueryAs(actor, invariants.assertDashboardMatchesLists);
    await reserve.runQueryAs(actor, assertPastRatesHold, transition);
    this.snapshot = after;
  }

  async releaseDatabases() {
    const { databases } = this.reserve.device;
    for (const name of await databases.listNames()) {
      await databases.remove(name);
    }
  }
}

function copyModels(models) {
  return models.map((model) => new model.constructor(model));
}
