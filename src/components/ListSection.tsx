import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { type PagedQuery, useSizedPagedQuery } from '../hooks/usePagedQuery';
import { t } from '../i18n';
import type { Entity } from '../types/common';
import { Button } from './Button';
import { Heading } from './Heading';
import { Stack } from './layout';
import { QueryError } from './QueryError';
import { Text } from './Text';

const SECTION_PREVIEW_SIZE = 4;

interface Props<Args extends unknown[], Row> {
  title: string;
  query: PagedQuery<Args, Row>;
  args: NoInfer<Args>;
  /** Without it, an empty section is left out. */
  emptyMessage?: string;
  renderRow(row: Row): ReactElement;
}

/**
 * One of several lists on a page: a few rows and "Show more". The child is its
 * action.
 */
export function ListSection<Args extends unknown[], Row extends Entity>({
  title,
  query,
  args,
  emptyMessage,
  renderRow,
  children,
}: PropsWithChildren<Props<Args, Row>>): ReactElement {
  const state = useSizedPagedQuery(SECTION_PREVIEW_SIZE, query, args);
  const { data } = state;
  if (!data || (data.rows.length === 0 && !emptyMessage)) {
    return <QueryError state={state} />;
  }
  return (
    <Stack gap="sm">
      <Heading title={title}>{children}</Heading>
      <QueryError state={state} />
      {data.rows.map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {data.rows.length === 0 && <Text isMuted>{emptyMessage}</Text>}
      {data.nextCursor && (
        <Button
          icon="chevron-down"
          label={t('common.showMore')}
          accessibleName={t('common.showMoreOf', { title })}
          onPress={state.loadMore}
        />
      )}
    </Stack>
  );
}
