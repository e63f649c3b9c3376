import type { ReactElement } from 'react';
import {
  type QueryState,
  type RecordQuery,
  useRecord,
} from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { EmptyPrompt } from '../EmptyPrompt';
import { QueryError } from '../QueryError';
import { Page } from './Page';
import { PageFrame } from './PageFrame';
import { ScrollBody } from './ScrollBody';

interface Props<Row> {
  query: RecordQuery<Row>;
  id: string;
  children(record: Row): ReactElement;
}

interface OptionalProps<Row> {
  query: RecordQuery<Row>;
  id: string | undefined;
  children(record: Row | null): ReactElement;
}

function UnavailablePage({
  state,
}: {
  state: QueryState<unknown>;
}): ReactElement {
  if (state.data === undefined && !state.error) {
    return <PageFrame />;
  }
  return (
    <Page title={t('errors.unavailable')}>
      <ScrollBody>
        {state.error ? (
          <QueryError state={state} />
        ) : (
          <EmptyPrompt
            icon="file-remove-outline"
            message={t('errors.notFound')}
          />
        )}
      </ScrollBody>
    </Page>
  );
}

/** Renders a screen once its record has been read. */
export function RecordLoader<Row>({
  query,
  id,
  children,
}: Props<Row>): ReactElement {
  const state = useRecord(query, id);
  return state.data ? children(state.data) : <UnavailablePage state={state} />;
}

/**
 * For a form that edits the record `id`, or creates one if there is no `id`.
 */
export function OptionalRecordLoader<Row>({
  query,
  id,
  children,
}: OptionalProps<Row>): ReactElement {
  return id === undefined ? (
    children(null)
  ) : (
    <RecordLoader query={query} id={id}>
      {children}
    </RecordLoader>
  );
}
