import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/useAppearance';
import { listEnds } from '../../utils/collections';
import { Plot, type PlotArea } from './Plot';
import { type Segment, sumSegments } from './SegmentBar';

const MAX_COLUMN_WIDTH = 48;

interface Column {
  label: string;
  /** From the bottom up. */
  segments: Segment[];
}

interface Props {
  summary: string;
  columns: readonly Column[];
  max?: number;
  unit?: string;
}

/** Stacked columns over time. */
export function ColumnChart({
  summary,
  columns,
  max = Math.max(...columns.map(({ segments }) => sumSegments(segments))),
  unit,
}: Props): ReactElement {
  const { marks } = usePalette();

  function renderColumns({ width, toY }: PlotArea): ReactElement[] {
    const slotWidth = width / columns.length;
    const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * 0.75);
    return columns.flatMap(({ segments }, columnIndex) =>
      segments.map(({ tone, value }, index) => {
        const base = sumSegments(segments.slice(0, index));
        return (
          <Rect
            key={`${columnIndex}:${tone}`}
            x={(columnIndex + 0.5) * slotWidth - columnWidth / 2}
            y={toY(base + value)}
            width={columnWidth}
            height={toY(base) - toY(base + value)}
            fill={marks[tone]}
          />
        );
      }),
    );
  }

  return (
    <Plot
      summary={summary}
      min={0}
      max={max}
      unit={unit}
      xLabels={listEnds(columns).map(({ label }) => label)}
    >
      {renderColumns}
    </Plot>
  );
}
