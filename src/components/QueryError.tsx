import type { ReactElement } from 'react';
import type { QueryState } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import { describeError } from '../services/describeError';
import { Button } from './Button';
import { EmptyPrompt } from './EmptyPrompt';

/** Shows a query's failure with a retry, and nothing if it has none. */
export function QueryError({
  state: { error, retry },
}: {
  state: Omit<QueryState<unknown>, 'data'>;
}): ReactElement | null {
  if (!error) {
    return null;
  }
  return (
    <EmptyPrompt
      icon="alert-circle-outline"
      message={t('errors.readFailed', { reason: describeError(error) })}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={retry} />
    </EmptyPrompt>
  );
}
