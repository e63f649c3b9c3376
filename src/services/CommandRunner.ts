import type { ClockPort } from '../device/ports';
import type { RepoDatabase, TrackedResult } from '../repo/Repo';
import type { ClockProblem } from '../rules/clock';
import { toFieldErrors } from '../rules/fields';
import { assertAccess, ForbiddenError } from '../rules/permissions';
import type { Actor } from '../types/staff';
import { SerialQueue } from '../utils/async';
import { generateAlerts } from './alerts/generateAlerts';
import {
  type Answers,
  type Command,
  type CommandResult,
  type QueryContext,
  UnansweredQuestionError,
  ValidationError,
} from './command';

export type AlertPassOutcome =
  | { status: 'finished'; clockProblem: ClockProblem | null }
  | { status: 'failed'; error: unknown };

export interface RunnerListener {
  onTablesChanged(tables: readonly string[]): void;
  onAlertPass(outcome: AlertPassOutcome): void;
}

function toRefusal(error: unknown): CommandResult<never> {
  if (error instanceof ValidationError) {
    return { status: 'invalid', fieldErrors: error.fieldErrors };
  }
  if (error instanceof ForbiddenError) {
    return { status: 'forbidden', reason: error.reason };
  }
  if (error instanceof UnansweredQuestionError) {
    return {
      status: 'needsConfirmation',
      key: error.key,
      question: error.question,
    };
  }
  return { status: 'failed', error };
}

/** The one path by which screens read and change records. */
export class CommandRunner {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly database: RepoDatabase,
    private readonly clock: ClockPort,
    private readonly listener: RunnerListener,
  ) {}

  runQuery<Value>(
    actor: Actor,
    query: (context: QueryContext) => Promise<Value>,
  ): Promise<TrackedResult<Value>> {
    return this.database.read((repo) =>
      query({ repo, actor, now: this.clock.getNow() }),
    );
  }

  /**
   * Validate, authorise, write in one transaction, generate alerts, refresh.
   */
  runCommand<Input, Value>(
    actor: Actor,
    command: Command<Input, Value>,
    input: NoInfer<Input>,
    answers: Answers = {},
  ): Promise<CommandResult<Value>> {
    return this.queue.enqueue(async () => {
      let committed: TrackedResult<Value>;
      try {
        committed = await this.commitCommand(actor, command, input, answers);
      } catch (error) {
        return toRefusal(error);
      }
      const alertTables = command.isBookkeeping
        ? []
        : await this.attemptAlertPass();
      this.listener.onTablesChanged([...committed.tables, ...alertTables]);
      return { status: 'saved', value: committed.value };
    });
  }

  runAlertPass(): Promise<void> {
    return this.queue.enqueue(async () =>
      this.listener.onTablesChanged(await this.attemptAlertPass()),
    );
  }

  private commitCommand<Input, Value>(
    actor: Actor,
    command: Command<Input, Value>,
    input: Input,
    answers: Answers,
  ): Promise<TrackedResult<Value>> {
    const parsed = command.schema.safeParse(input);
    if (!parsed.success) {
      throw new ValidationError(toFieldErrors(parsed.error));
    }
    assertAccess(actor, command.access);
    return this.database.write(async (repo) => {
      const now = this.clock.getNow();
      const value = await command.execute(
        { repo, actor, now, answers },
        parsed.data,
      );
      if (!command.isBookkeeping) {
        await repo.metadata.recordWrite(now, 1);
      }
      return value;
    });
  }

  /**
   * A failure goes to the listener, so that a committed save never looks
   * failed.
   */
  private async attemptAlertPass(): Promise<readonly string[]> {
    try {
      const { value: clockProblem, tables } = await generateAlerts(
        this.database,
        this.clock.getNow(),
      );
      this.listener.onAlertPass({ status: 'finished', clockProblem });
      return tables;
    } catch (error) {
      this.listener.onAlertPass({ status: 'failed', error });
      return [];
    }
  }
}
