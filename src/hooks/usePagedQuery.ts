import { useRef, useState } from 'react';
import type { QueryContext } from '../services/command';
import type { Page, PageRequest } from '../types/common';
import { useAppStores } from './useAppStores';
import { type QueryState, useLiveRead } from './useLiveQuery';

export const PAGE_SIZE = 25;

export type PagedQuery<Args extends unknown[], Row> = (
  context: QueryContext,
  request: PageRequest,
  ...args: Args
) => Promise<Page<Row>>;

interface PagedState<Row> extends QueryState<Page<Row>> {
  loadMore(): void;
}

/**
 * A live list that starts with `firstPageSize` rows. `loadMore` appends one
 * page by cursor. A change reads the rows loaded so far again, in one
 * statement.
 */
export function useSizedPagedQuery<Args extends unknown[], Row>(
  firstPageSize: number,
  query: PagedQuery<Args, Row>,
  args: Args,
): PagedState<Row> {
  const { changes } = useAppStores();
  const argsKey = JSON.stringify(args);
  const [extent, setExtent] = useState({ argsKey, rowCount: firstPageSize });
  const rowCount = extent.argsKey === argsKey ? extent.rowCount : firstPageSize;
  const lastRead = useRef<{ version: string; page: Page<Row> }>(null);

  const state = useLiveRead([argsKey, rowCount], async (context) => {
    const version = `${argsKey}@${changes.revision}`;
    const loaded =
      lastRead.current?.version === version ? lastRead.current.page : null;
    const base =
      loaded?.nextCursor && loaded.rows.length < rowCount
        ? { rows: loaded.rows, cursor: loaded.nextCursor }
        : { rows: [] };
    const { rows, nextCursor } = await query(
      context,
      { limit: rowCount - base.rows.length, cursor: base.cursor },
      ...args,
    );
    const page = { rows: [...base.rows, ...rows], nextCursor };
    lastRead.current = { version, page };
    return page;
  });

  function loadMore(): void {
    if (state.data?.nextCursor) {
      setExtent({ argsKey, rowCount: state.data.rows.length + PAGE_SIZE });
    }
  }

  return { ...state, loadMore };
}

export function usePagedQuery<Args extends unknown[], Row>(
  query: PagedQuery<Args, Row>,
  ...args: Args
): PagedState<Row> {
  return useSizedPagedQuery(PAGE_SIZE, query, args);
}
