import type { z } from 'zod';
import { t } from '../i18n';
import type { Repo } from '../repo/Repo';
import type { FieldErrors } from '../rules/fields';
import type { Access, DenialReason } from '../rules/permissions';
import {
  type Confirmation,
  isValidAnswer,
  toQuestion,
} from '../rules/questions';
import type { Instant } from '../types/common';
import type { Question } from '../types/questions';
import type { Actor } from '../types/staff';

/** The user's answers so far, by question key. */
export type Answers = Record<string, string>;

export interface QueryContext {
  repo: Repo;
  actor: Actor;
  now: Instant;
}

export interface CommandContext extends QueryContext {
  answers: Answers;
}

/**
 * A write. `CommandRunner` validates it, authorises it and gives it a
 * transaction.
 */
export interface Command<Input, Value, Fields = unknown> {
  access: Access;
  schema: z.ZodType<Fields, Input>;
  /**
   * For drafts and read marks, which neither raise alerts nor call for a
   * backup.
   */
  isBookkeeping?: boolean;
  execute(context: CommandContext, fields: Fields): Promise<Value>;
}

export type CommandResult<Value> =
  | { status: 'saved'; value: Value }
  | { status: 'invalid'; fieldErrors: FieldErrors }
  | { status: 'forbidden'; reason: DenialReason }
  | { status: 'needsConfirmation'; key: string; question: Question }
  | { status: 'failed'; error: unknown };

/** Infers the type of `execute`'s fields from the schema. */
export function defineCommand<Input, Value, Fields>(
  command: Command<Input, Value, Fields>,
): Command<Input, Value, Fields> {
  return command;
}

/** For callers to whom any result but `saved` is an error. */
export function getSavedValue<Value>(result: CommandResult<Value>): Value {
  if (result.status === 'saved') {
    return result.value;
  }
  throw result.status === 'failed'
    ? result.error
    : new Error(`The command was not saved: ${JSON.stringify(result)}`);
}

export class ValidationError extends Error {
  constructor(readonly fieldErrors: FieldErrors) {
    super(`Invalid fields: ${Object.keys(fieldErrors).join(', ')}`);
  }
}

export class UnansweredQuestionError extends Error {
  constructor(
    readonly key: string,
    readonly question: Question,
  ) {
    super(`No answer for question key=${key}`);
  }
}

/** Use the field `root` for a refusal that concerns no single field. */
export function rejectField(field: string, message: string): never {
  throw new ValidationError({ [field]: message });
}

export function assertValid(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) {
    throw new ValidationError(fieldErrors);
  }
}

/** `value` and `present` are both instants or both local dates. */
export function assertNotFuture(
  field: string,
  value: string,
  present: string,
): void {
  if (value > present) {
    rejectField(field, t('validation.future'));
  }
}

/**
 * Returns the answer to `question`. Without one it throws, which rolls the
 * command back; the screen asks the user and sends the command again.
 */
export function requireAnswer(
  { answers }: CommandContext,
  key: string,
  question: Question,
): string {
  const answer = answers[key];
  if (answer === undefined || !isValidAnswer(question, answer)) {
    throw new UnansweredQuestionError(key, question);
  }
  return answer;
}

export function requireConfirmation(
  context: CommandContext,
  key: string,
  confirmation: Confirmation,
): void {
  requireAnswer(context, key, toQuestion(confirmation));
}

export function requireDeleteConfirmation(
  context: CommandContext,
  details: Pick<Question, 'title' | 'message' | 'requiredText'>,
): void {
  requireConfirmation(context, 'delete', {
    ...details,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}
