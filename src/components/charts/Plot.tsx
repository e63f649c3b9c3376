import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useAppearance, usePalette } from '../../hooks/useAppearance';
import { formatNumber } from '../../i18n/format';
import { SPACE } from '../../theme/metrics';
import { layoutStyles } from '../layout';
import { Text } from '../Text';

const PLOT_HEIGHT = 140;
const NICE_STEPS = [1, 2, 5, 10];

export interface PlotArea {
  width: number;
  toY(value: number): number;
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  summary: string;
  min: number;
  max: number;
  unit?: string;
  /** Spread evenly under the plot, from its left edge to its right. */
  xLabels: readonly string[];
  children(area: PlotArea): ReactNode;
}

/**
 * Round whole values that enclose `min` and `max` in about four steps, highest
 * first.
 */
function listAxisTicks(min: number, max: number): number[] {
  const roughStep = Math.max(1, (max - min) / 4);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    (NICE_STEPS.find((factor) => factor * magnitude >= roughStep) ?? 10);
  const lowest = Math.floor(min / step);
  const highest = Math.max(lowest + 1, Math.ceil(max / step));
  return Array.from(
    { length: highest - lowest + 1 },
    (_, index) => (highest - index) * step,
  );
}

/** Labelled axes and grid lines around a chart's marks. */
export function Plot({
  summary,
  min,
  max,
  unit = '',
  xLabels,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const { textScale } = useAppearance();
  const [width, setWidth] = useState(0);
  const ticks = listAxisTicks(min, max);
  const top = Math.max(...ticks);
  const height = PLOT_HEIGHT * textScale;
  // Half a line of text, so that each grid line meets the middle of its label.
  const inset = 9 * textScale;
  const toY = (value: number): number =>
    inset + ((top - value) / (top - Math.min(...ticks))) * (height - 2 * inset);
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={[styles.yAxis, { height }]}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" isMuted>
            {formatNumber(tick) + unit}
          </Text>
        ))}
      </View>
      <View
        style={layoutStyles.fill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width="100%" height={height}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1={0}
              x2={width}
              y1={toY(tick)}
              y2={toY(tick)}
              stroke={palette.hairline}
            />
          ))}
          {width > 0 && children({ width, toY })}
        </Svg>
        <View
          style={[styles.xAxis, xLabels.length === 1 && layoutStyles.center]}
        >
          {xLabels.map((label) => (
            <Text key={label} variant="caption" isMuted>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.sm },
  yAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  xAxis: {
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'space-between',
  },
});
