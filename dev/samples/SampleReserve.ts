import type { RepoJob } from '../../src/repo/Repo';
import {
  type Answers,
  type Command,
  getSavedValue,
} from '../../src/services/command';
import type { Services } from '../../src/services/createServices';
import type { RoundKey } from '../../src/types/care';
import type { Instant, LocalDate } from '../../src/types/common';
import { type Actor, VERIFIED_MANAGER } from '../../src/types/staff';
import { toLocalDate } from '../../src/utils/dates';
import { findSampleIds, SAMPLE_ROUND_TIME, type SampleIds } from './sampleIds';

/** Answers every question that a command sample raises. */
export const SAMPLE_ANSWERS: Answers = {
  clashes: 'confirm',
  copy: 'confirm',
  deceased: 'confirm',
  delete: 'confirm',
  expired: 'confirm',
  passedTimes: 'next',
  shortage: 'confirm',
  stop: 'confirm',
  undoRound: 'confirm',
};

/** A generated reserve, with the records in it that the samples refer to. */
export class SampleReserve {
  private constructor(
    readonly services: Services,
    readonly ids: SampleIds,
  ) {}

  /** `services` must be open, with its clock on the reserve's last day. */
  static async load(services: Services): Promise<SampleReserve> {
    const today = toLocalDate(services.device.clock.getNow());
    const { value } = await services.database.read((repo) =>
      findSampleIds(repo, today),
    );
    return new SampleReserve(services, value);
  }

  get now(): Instant {
    return this.services.device.clock.getNow();
  }

  get today(): LocalDate {
    return toLocalDate(this.now);
  }

  /** The ranger who owns the samples' tasks and log entries. */
  get ranger(): Actor {
    return { id: this.ids.rangerId, role: 'ranger', pinState: 'locked' };
  }

  get round(): RoundKey & { kind: 'feeding' } {
    return { kind: 'feeding', dueDate: this.today, dueTime: SAMPLE_ROUND_TIME };
  }

  /** Returns `input`, and throws unless the command was saved. */
  async saveCommand<Input, Value>(
    command: Command<Input, Value>,
    input: NoInfer<Input>,
    actor: Actor = VERIFIED_MANAGER,
  ): Promise<Input> {
    const { runner } = this.services;
    getSavedValue(
      await runner.runCommand(actor, command, input, SAMPLE_ANSWERS),
    );
    return input;
  }

  async runRepoJob<Value>(job: RepoJob<Value>): Promise<Value> {
    const { value } = await this.services.database.write(job);
    return value;
  }
}
