import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../hooks/useAppearance';

const GRADIENT_STOPS = {
  page: ['pageTop', 'pageMid', 'pageLow'],
  tile: ['tileTop', 'tileLow'],
} as const;

interface Props {
  name: keyof typeof GRADIENT_STOPS;
  radius?: number;
}

/** A vertical gradient that fills its parent. */
export const Gradient = memo(function GradientFill({
  name,
  radius = 0,
}: Props) {
  const palette = usePalette();
  const id = useId();
  const stops = GRADIENT_STOPS[name];
  return (
    <View aria-hidden style={[styles.backdrop, { borderRadius: radius }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {stops.map((stop, index) => (
              <Stop
                key={stop}
                offset={index / (stops.length - 1)}
                stopColor={palette[stop]}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: {
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
  },
});
