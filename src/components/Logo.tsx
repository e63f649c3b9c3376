import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { defineThemedStyles } from '../hooks/useAppearance';
import { CARD_SHADOW, RADIUS } from '../theme/metrics';

/**
 * The drawing in `assets/logo.svg`, on a round plate. Its colours are fixed.
 */
export function Logo({ size }: { size: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.plate, { width: size, height: size }]}>
      <Svg width={size * 0.82} height={size * 0.82} viewBox="0 0 100 100">
        <G
          stroke="#33220F"
          strokeWidth={3}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          <Path
            fill="#A9764A"
            d="M37 29C27 17 9 22 9 39c0 13 8 21 15 28 6-1 11-7 14-13zM63 29c10-12 28-7 28 10 0 13-8 21-15 28-6-1-11-7-14-13z"
          />
          <Path
            fill="#DDAA7C"
            stroke="none"
            d="M32 33c-6-7-16-4-16 6 0 8 4 13 9 19 3-2 6-5 7-8zM68 33c6-7 16-4 16 6 0 8-4 13-9 19-3-2-6-5-7-8z"
          />
          <Path
            fill="#FFFAF0"
            strokeWidth={2.4}
            d="M36 58c0 9-2 15-8 20 9 0 15-7 16-16zM64 58c0 9 2 15 8 20-9 0-15-7-16-16z"
          />
          <Path
            fill="#C4915F"
            d="M50 20c-12 0-19 8-19 20 0 9 1 17 6 21l5 2 1 14c0 8 5 12 12 11 5-1 7-5 5-9-4 2-6 0-5-4l3-12 5-2c5-4 6-12 6-21 0-12-7-20-19-20z"
          />
          <Path
            fill="none"
            strokeWidth={2}
            d="M46 56q4 2 8 0M46.5 63q3.5 2 7 0"
          />
        </G>
        <Circle cx={40.5} cy={43} r={2.8} fill="#33220F" />
        <Circle cx={59.5} cy={43} r={2.8} fill="#33220F" />
      </Svg>
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  plate: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: palette.band,
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    boxShadow: CARD_SHADOW,
    justifyContent: 'center',
  },
}));
