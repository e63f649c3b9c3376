import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../hooks/useLiveQuery';
import { SPACE } from '../theme/metrics';
import type { Entity } from '../types/common';
import { Stack } from './layout';
import { QueryError } from './QueryError';

interface Props<Row> {
  /** A paged query, or a plain one that returns all of its rows. */
  state: QueryState<{ rows: Row[] } | Row[]> & { loadMore?: () => void };
  header?: ReactNode;
  empty: ReactElement;
  /** Narrow margins, and no gap between rows. */
  isGrid?: boolean;
  renderRow(row: Row, previousRow: Row | undefined): ReactElement;
}

/**
 * A new first row must scroll into view, and FlashList's default would hide it.
 */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** About two rows beyond each edge of the screen. */
const OFFSCREEN_DRAW_DISTANCE = 150;

/**
 * The one scrolling list. It fills the page and mounts only the visible rows.
 */
export function PagedList<Row extends Entity>({
  state,
  header,
  empty,
  isGrid,
  renderRow,
}: Props<Row>): ReactElement {
  const rows = Array.isArray(state.data) ? state.data : state.data?.rows;
  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={!isGrid && styles.row}>
          {renderRow(item, rows?.[index - 1])}
        </View>
      )}
      ListHeaderComponent={
        <Stack style={Boolean(header) && styles.header}>
          {header}
          <QueryError state={state} />
        </Stack>
      }
      ListEmptyComponent={rows ? empty : null}
      drawDistance={OFFSCREEN_DRAW_DISTANCE}
      onEndReached={state.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isGrid ? styles.gridContent : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  gridContent: { padding: SPACE.sm },
  header: { paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.sm },
});
