import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useAppearance';
import type { Side } from '../../rules/earMarks';
import type { SeekMarks } from '../../rules/seek';

export const DRAWING_SIZE = { width: 300, height: 260 };

/** The animal faces the viewer, so its right side is drawn on the left. */
export function HeadDrawing({ marks }: { marks: SeekMarks }): ReactElement {
  const palette = usePalette();

  function renderHalf(side: Side): ReactElement {
    const tusk = marks[`${side}Tusk`];
    return (
      <G
        transform={side === 'left' ? 'translate(300 0) scale(-1 1)' : undefined}
        stroke={palette.outline}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <Path
          fill={palette.tileLow}
          d="M116 34C88 2 22 0 8 44c-10 34 4 76 26 106 12 18 28 34 46 38 18-6 30-32 38-62z"
        />
        <Path fill="none" strokeWidth={1.5} d="M104 48C88 26 62 24 52 32" />
        {tusk !== '0' && (
          <Path
            fill={tusk ? palette.onDanger : 'none'}
            strokeDasharray={tusk ? undefined : '4 6'}
            d="M118 146c0 26-6 48-20 64 24-4 38-28 39-56z"
          />
        )}
        <Path
          fill={palette.tileTop}
          d="M151 16c-32 0-51 18-51 52 0 28 2 58 16 78l14 10 4 82c1 10 8 14 17 14"
        />
        <Path
          fill="none"
          strokeWidth={1.5}
          d="M139 166q6 3 12 3M140 188q6 3 11 3M141 210q5 3 10 3"
        />
        <Circle cx={122} cy={84} r={5} fill={palette.onTile} stroke="none" />
      </G>
    );
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}
      >
        {renderHalf('right')}
        {renderHalf('left')}
      </Svg>
    </View>
  );
}
