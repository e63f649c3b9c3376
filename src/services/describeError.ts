import { t } from '../i18n';
import { NewerSchemaError, RecordNotFoundError } from '../repo/errors';
import { ForbiddenError } from '../rules/permissions';

/**
 * Puts a failure in the user's words. An unknown one keeps its technical text.
 */
export function describeError(error: unknown): string {
  if (error instanceof RecordNotFoundError) {
    return t('errors.notFound');
  }
  if (error instanceof ForbiddenError) {
    return t('errors.forbidden');
  }
  if (error instanceof NewerSchemaError) {
    return t('errors.newerSchema');
  }
  const detail = error instanceof Error ? error.message : String(error);
  if (/disk is full|SQLITE_FULL|ENOSPC|no space|enough space/i.test(detail)) {
    return t('errors.diskFull');
  }
  return t('errors.unknown', { detail });
}
