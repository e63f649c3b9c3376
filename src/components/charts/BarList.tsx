import type { ReactElement } from 'react';
import { Inline, layoutStyles, Stack } from '../layout';
import { Text } from '../Text';
import { type Segment, SegmentBar, sumSegments } from './SegmentBar';

export interface BarRow {
  label: string;
  valueText: string;
  /** Spells out the segments, so that colour is not the only cue. */
  detail?: string;
  segments: Segment[];
}

/** Labelled horizontal bars on one scale. */
export function BarList({
  title,
  rows,
}: {
  title: string;
  rows: readonly BarRow[];
}): ReactElement {
  const max = Math.max(...rows.map(({ segments }) => sumSegments(segments)));
  const summary = rows
    .map(
      ({ label, valueText, detail }) =>
        `${label} ${valueText}${detail ? ` (${detail})` : ''}`,
    )
    .join(', ');
  return (
    <Stack gap="sm" accessible role="img" aria-label={`${title}: ${summary}`}>
      {rows.map(({ label, valueText, detail, segments }, index) => (
        <Stack key={index} gap="xs">
          <Inline isWrapping>
            <Text variant="detail" style={layoutStyles.grow}>
              {label}
            </Text>
            <Text variant="detail" isBold>
              {valueText}
            </Text>
          </Inline>
          <SegmentBar segments={segments} max={max} />
          {Boolean(detail) && (
            <Text variant="caption" isMuted>
              {detail}
            </Text>
          )}
        </Stack>
      ))}
    </Stack>
  );
}
