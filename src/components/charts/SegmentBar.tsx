import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { defineThemedStyles, usePalette } from '../../hooks/useAppearance';
import type { Tone } from '../../theme/palette';
import { sumBy } from '../../utils/collections';

/** Keeps one in a thousand visible. */
const MIN_SEGMENT_PERCENT = 1.5;
const GAP_PERCENT = 0.5;

export interface Segment {
  tone: Tone;
  value: number;
}

export function sumSegments(segments: readonly Segment[]): number {
  return sumBy(segments, ({ value }) => value);
}

interface Props {
  segments: readonly Segment[];
  /** The value that fills the bar. Defaults to the segments' sum. */
  max?: number;
  height?: number;
}

/** A horizontal stacked bar. The text beside it must say the same. */
export function SegmentBar({
  segments,
  max = sumSegments(segments),
  height = 12,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  let end = 0;
  const bars = segments
    .filter(({ value }) => value > 0)
    .map(({ tone, value }) => {
      const start = end;
      end += Math.max(MIN_SEGMENT_PERCENT, (value / max) * 100);
      return { tone, start, width: end - start };
    });
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${Math.max(100, end) - GAP_PERCENT} 1`}
        preserveAspectRatio="none"
      >
        {bars.map(({ tone, start, width }) => (
          <Rect
            key={start}
            x={start}
            width={width - GAP_PERCENT}
            height={1}
            fill={palette.marks[tone]}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  track: {
    backgroundColor: palette.sunken,
    borderRadius: 6,
    overflow: 'hidden',
  },
}));
