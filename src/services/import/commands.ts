import { z } from 'zod';
import { t } from '../../i18n';
import {
  findSheetProblem,
  findUnansweredQuestion,
} from '../../rules/import/request';
import type { ImportPreview, ImportRequest } from '../../rules/import/types';
import { type CommandContext, defineCommand, rejectField } from '../command';
import { JobCancelledError, type JobControl } from '../ProgressReporter';
import { ImportProgress } from './ImportProgress';
import { planImport } from './planImport';

async function writeImport(
  context: CommandContext,
  request: ImportRequest,
  control: JobControl,
): Promise<Pick<ImportPreview, 'newCount' | 'updatedCount'>> {
  const problem = findSheetProblem(request);
  if (problem) {
    rejectField('root', problem);
  }
  const { preview, writeRows } = await planImport(
    context,
    request,
    new ImportProgress(control),
  );
  const question = findUnansweredQuestion(request, preview);
  if (question) {
    rejectField('root', t('importing.question', { example: question.example }));
  }
  await writeRows(context);
  return { newCount: preview.newCount, updatedCount: preview.updatedCount };
}

/**
 * Plans again inside the transaction, so that a stale preview breaks no rule.
 */
export const importRows = defineCommand({
  access: 'manager',
  // Each row passes through its form's schema while it is planned.
  schema: z.custom<{ request: ImportRequest; control?: JobControl }>(),
  async execute(context, { request, control = {} }) {
    try {
      return await writeImport(context, request, control);
    } catch (error) {
      if (error instanceof JobCancelledError) {
        rejectField('root', t('importing.cancelled'));
      }
      throw error;
    }
  },
});
