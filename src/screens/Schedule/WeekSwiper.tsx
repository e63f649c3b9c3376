import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layoutStyles } from '../../components/layout';

const SWIPE_DISTANCE = 70;

/** A swipe to the left steps forward, and one to the right steps back. */
export function WeekSwiper({
  onStep,
  children,
}: PropsWithChildren<{ onStep(step: -1 | 1): void }>): ReactElement {
  const offsetX = useSharedValue(0);
  const swipe = usePanGesture({
    activeOffsetX: [-24, 24],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
        // The new week slides in from the other side.
        offsetX.set(-translationX);
      }
      offsetX.set(withTiming(0, { duration: 180 }));
    },
  });
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[layoutStyles.fill, swipeStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
