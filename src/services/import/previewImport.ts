import type { ImportPreview, ImportRequest } from '../../rules/import/types';
import { assertAccess } from '../../rules/permissions';
import type { Actor } from '../../types/staff';
import type { Services } from '../createServices';
import type { JobControl } from '../ProgressReporter';
import { importRows } from './commands';
import { ImportProgress } from './ImportProgress';
import { planImport } from './planImport';

export async function previewImport(
  { runner }: Services,
  actor: Actor,
  request: ImportRequest,
  control: JobControl = {},
): Promise<ImportPreview> {
  assertAccess(actor, importRows.access);
  const { value: plan } = await runner.runQuery(actor, (context) =>
    planImport(context, request, new ImportProgress(control)),
  );
  return plan.preview;
}
