import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { FONT_SIZE, RADIUS } from '../../theme/metrics';
import type { Shift } from '../../types/staff';
import { toLocalTime } from '../../utils/dates';
import { type GridDay, SHIFT_HEIGHT } from './gridLayout';

const HOLD_MS = 300;

interface LabelProps {
  shift: Shift;
  day: GridDay;
  accessibleName?: string;
}

/** An arrow stands for an end of the shift that lies on another day. */
export function ShiftLabel({
  shift,
  day,
  accessibleName,
}: LabelProps): ReactElement {
  const styles = useStyles();
  const isOvernight = shift.start < day.start || shift.end > day.end;
  const start = shift.start < day.start ? '←' : toLocalTime(shift.start);
  const end = shift.end > day.end ? '→' : toLocalTime(shift.end);
  return (
    <View
      accessible={accessibleName !== undefined}
      role={accessibleName ? 'img' : undefined}
      aria-label={accessibleName}
      style={[styles.block, isOvernight && styles.overnight]}
    >
      <Text
        isBold
        isCentered
        allowFontScaling={false}
        style={styles.times}
      >{`${start}\n${end}`}</Text>
    </View>
  );
}

interface Props extends LabelProps {
  onPress(): void;
  onDrop(translationX: number, translationY: number): void;
}

/** Tap to edit. Hold and drag to move to another day or ranger. */
export function ShiftBlock({
  shift,
  day,
  accessibleName,
  onPress,
  onDrop,
}: Props): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  const drag = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(1.15));
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      offsetX.set(translationX);
      offsetY.set(translationY);
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(onDrop, translationX, translationY);
      }
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
      scale.set(withTiming(1));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={dragStyle}>
        {/* The release that ends a drag is not a tap. */}
        <Touchable
          aria-label={accessibleName}
          onPress={() => scale.get() === 1 && onPress()}
          style={gridStyles.narrowTarget}
        >
          <ShiftLabel shift={shift} day={day} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

export const gridStyles = StyleSheet.create({
  // Seven columns cannot each be 48 wide on a screen narrower than 360.
  narrowTarget: { minWidth: 0 },
});

const useStyles = defineThemedStyles((palette) => ({
  block: {
    backgroundColor: palette.tileTop,
    borderColor: palette.bandEdge,
    borderRadius: RADIUS.plate,
    borderWidth: 1,
    height: SHIFT_HEIGHT - 2,
    justifyContent: 'center',
    margin: 1,
  },
  overnight: {
    backgroundColor: palette.tones.blue.fill,
    borderColor: palette.marks.blue,
  },
  // A fixed size, because the column cannot grow with the text.
  times: { fontSize: FONT_SIZE.detail, lineHeight: 19 },
}));
