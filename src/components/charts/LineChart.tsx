import type { ReactElement } from 'react';
import { Circle, Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../hooks/useAppearance';
import { t } from '../../i18n';
import { formatDate, formatNumber } from '../../i18n/format';
import type { TimeSeriesPoint } from '../../types/common';
import { listEnds, listUnique } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import { Plot, type PlotArea } from './Plot';

const POINT_RADIUS = 4;

interface Props {
  title: string;
  /** Oldest first. There must be at least one. */
  points: readonly TimeSeriesPoint[];
  unit?: string;
  /** Values that the vertical axis must include. */
  range?: readonly number[];
  /** Drawn as a dashed line. Points below it are red. */
  threshold?: number;
}

export function LineChart({
  title,
  points,
  unit = '',
  range = [],
  threshold,
}: Props): ReactElement {
  const { marks } = usePalette();
  const values = points.map(({ value }) => value);
  const axisValues = [...values, ...range];
  const times = points.map(({ at }) => Date.parse(at));
  const firstTime = Math.min(...times);
  const timeSpan = Math.max(...times) - firstTime;
  const formatValue = (value = 0): string => formatNumber(value) + unit;
  const summary = t('charts.lineSummary', {
    title,
    latest: formatValue(values.at(-1)),
    lowest: formatValue(Math.min(...values)),
    highest: formatValue(Math.max(...values)),
  });

  function renderLine({ width, toY }: PlotArea): ReactElement {
    const toX = (at: string): number =>
      timeSpan === 0
        ? width / 2
        : POINT_RADIUS +
          ((Date.parse(at) - firstTime) / timeSpan) *
            (width - 2 * POINT_RADIUS);
    return (
      <>
        {threshold !== undefined && (
          <Line
            x1={0}
            x2={width}
            y1={toY(threshold)}
            y2={toY(threshold)}
            stroke={marks.red}
            strokeWidth={1.5}
            strokeDasharray="6 4"
          />
        )}
        <Polyline
          points={points
            .map(({ at, value }) => `${toX(at)},${toY(value)}`)
            .join(' ')}
          fill="none"
          stroke={marks.blue}
          strokeWidth={2}
        />
        {points.map(({ at, value }, index) => (
          <Circle
            key={index}
            cx={toX(at)}
            cy={toY(value)}
            r={POINT_RADIUS}
            fill={value < (threshold ?? 0) ? marks.red : marks.blue}
          />
        ))}
      </>
    );
  }

  return (
    <Plot
      summary={summary}
      min={Math.min(...axisValues)}
      max={Math.max(...axisValues)}
      unit={unit}
      xLabels={listUnique(
        listEnds(points).map(({ at }) => formatDate(toLocalDate(at))),
      )}
    >
      {renderLine}
    </Plot>
  );
}
