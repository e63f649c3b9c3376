import { runStatement } from '../../dev/node/sqlcipher';
import { getSavedValue } from '../../src/services/command';
import { createServices } from '../../src/services/createServices';
import { createReserve } from '../../src/services/reserve/commands';
import { LIVE_DATABASE } from '../../src/services/storage/prepareLiveDatabase';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { toInstant } from '../../src/utils/dates';
import { createInMemoryDevice } from './createTestDevice';

export const PIN = '0042';
export const MANAGER = { ...VERIFIED_MANAGER, pinState: 'unlocked' };
export const LOCKED_MANAGER = { ...VERIFIED_MANAGER, pinState: 'locked' };

class RefusalError extends Error {
  constructor(result) {
    super(`The command was not saved: ${JSON.stringify(result)}`);
    this.result = result;
  }
}

/**
 * Resolves to the result that refused a save, and throws if the save succeeded.
 */
export async function getRefusal(pendingSave) {
  try {
    await pendingSave;
  } catch (error) {
    if (error instanceof RefusalError) {
      return error.result;
    }
    throw error;
  }
  throw new Error('Expected a refusal, but the command was saved');
}

export async function expectFieldErrors(pendingSave, fieldErrors) {
  expect(await getRefusal(pendingSave)).toEqual({
    status: 'invalid',
    fieldErrors,
  });
}

export async function expectForbidden(pendingSave, reason = 'role') {
  expect(await getRefusal(pendingSave)).toEqual({
    status: 'forbidden',
    reason,
  });
}

/** The app's services on a test device, without screens. */
export class TestReserve {
  alertPassOutcomes = [];
  changedTables = [];

  constructor(device = createInMemoryDevice()) {
    this.device = device;
    this.clock = device.clock;
    this.services = createServices(device, {
      onTablesChanged: (tables) => this.changedTables.push(...tables),
      onAlertPass: (outcome) => this.alertPassOutcomes.push(outcome),
    });
  }

  /** Opens the database and completes first run. */
  static async create(device) {
    const reserve = new TestReserve(device);
    await reserve.services.storage.open();
    await reserve.saveCommand(createReserve, {
      name: 'Marula Bend',
      pin: PIN,
      repeatedPin: PIN,
    });
    await reserve.services.storage.readState();
    return reserve;
  }

  runCommand(command, input, { actor = MANAGER, answers } = {}) {
    return this.services.runner.runCommand(actor, command, input, answers);
  }

  /** Returns the command's value, and throws unless it was saved. */
  async saveCommand(command, input, options) {
    const result = await this.runCommand(command, input, options);
    if (result.status !== 'saved' && result.status !== 'failed') {
      throw new RefusalError(result);
    }
    return getSavedValue(result);
  }

  /** Like `saveCommand`, but answers each question with its first choice. */
  async saveConfirmed(command, input, options) {
    return getSavedValue(await this.confirmCommand(command, input, options));
  }

  /** Like `runCommand`, but answers each question with its first choice. */
  async confirmCommand(command, input, { actor, answers = {} } = {}) {
    const result = await this.runCommand(command, input, { actor, answers });
    const answer =
      result.question?.requiredText ?? result.question?.choices[0]?.value;
    return answer === undefined
      ? result
      : this.confirmCommand(command, input, {
          actor,
          answers: { ...answers, [result.key]: answer },
        });
  }

  runQuery(query, ...args) {
    return this.runQueryAs(MANAGER, query, ...args);
  }

  async runQueryAs(actor, query, ...args) {
    const { value } = await this.services.runner.runQuery(actor, (context) =>
      query(context, ...args),
    );
    return value;
  }

  /** Every row of a paged query. */
  async listRows(query, ...args) {
    const { rows } = await this.runQuery(query, { limit: 100_000 }, ...args);
    return rows;
  }

  /** Raw SQL on the live database of an in-memory device. */
  selectRows(text, ...params) {
    return runStatement(
      this.device.databases.engines.get(LIVE_DATABASE),
      text,
      params,
    );
  }

  /** Sets the clock and runs an alert pass, as opening the app then would. */
  async openAt(date, time) {
    this.clock.now = toInstant(date, time);
    await this.services.runner.runAlertPass();
  }
}
