import { t } from '../i18n';
import {
  type Access,
  ForbiddenError,
  isPinRequired,
  isRoleAllowed,
} from '../rules/permissions';
import type { Answers, Command, CommandResult } from '../services/command';
import type { CommandRunner } from '../services/CommandRunner';
import { describeError } from '../services/describeError';
import type { Actor } from '../types/staff';
import type { DialogStore } from './DialogStore';
import type { SessionStore } from './SessionStore';

/** `abandoned` means that the user cancelled, or has been shown the failure. */
type SubmitResult<Value> =
  | Extract<CommandResult<Value>, { status: 'saved' | 'invalid' }>
  | { status: 'abandoned' };

/**
 * Runs commands as the active user, and holds the dialogs that they call for.
 */
export class CommandDispatcher {
  constructor(
    private readonly runner: CommandRunner,
    private readonly session: SessionStore,
    private readonly dialogs: DialogStore,
  ) {}

  /**
   * Asks for the PIN if `access` needs it. Resolves to null if the user
   * cancels.
   */
  async authorize(access: Access): Promise<Actor | null> {
    this.session.lockIfIdle();
    const { actor } = this.session;
    if (!isRoleAllowed(actor, access) || !isPinRequired(actor, access)) {
      return actor;
    }
    if (!(await this.dialogs.askForPin())) {
      return null;
    }
    this.session.setUnlocked(true);
    return { ...actor, pinState: 'verified' };
  }

  /** For forms, which show field errors themselves. */
  async submit<Input, Value>(
    command: Command<Input, Value>,
    input: NoInfer<Input>,
  ): Promise<SubmitResult<Value>> {
    const answers: Answers = {};
    for (;;) {
      const actor = await this.authorize(command.access);
      if (!actor) {
        return { status: 'abandoned' };
      }
      const result = await this.runner.runCommand(
        actor,
        command,
        input,
        answers,
      );
      if (
        result.status === 'saved' &&
        command.access === 'manager' &&
        this.session.staff
      ) {
        // The manager may have edited or deleted their own staff record.
        await this.session.loadActiveStaff();
      }
      if (result.status === 'invalid' && result.fieldErrors.root) {
        await this.showRefusal(result.fieldErrors.root);
        return { status: 'abandoned' };
      }
      if (result.status === 'saved' || result.status === 'invalid') {
        return result;
      }
      if (result.status !== 'needsConfirmation') {
        await this.showRefusal(
          describeError(
            result.status === 'failed'
              ? result.error
              : new ForbiddenError(result.reason),
          ),
        );
        return { status: 'abandoned' };
      }
      const answer = await this.dialogs.askQuestion(result.question);
      if (answer === null) {
        return { status: 'abandoned' };
      }
      answers[result.key] = answer;
    }
  }

  /**
   * For buttons. Resolves to null, after telling the user why, if nothing was
   * saved.
   */
  async run<Input, Value>(
    command: Command<Input, Value>,
    input: NoInfer<Input>,
  ): Promise<{ value: Value } | null> {
    const result = await this.submit(command, input);
    if (result.status === 'invalid') {
      await this.showRefusal(Object.values(result.fieldErrors).join('\n'));
    }
    return result.status === 'saved' ? result : null;
  }

  private showRefusal(message: string): Promise<void> {
    return this.dialogs.showMessage(t('errors.notSaved'), message);
  }
}
