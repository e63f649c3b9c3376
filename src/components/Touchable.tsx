import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useAppStores } from '../hooks/useAppStores';
import { TOUCH_SIZE } from '../theme/metrics';

/** It may return a promise. */
export type PressHandler = () => unknown;

interface Props extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control. It ignores taps while `onPress` runs, and shows
 * its errors.
 */
export function Touchable({
  onPress,
  style,
  role = 'button',
  disabled,
  ...props
}: Props): ReactElement {
  const { dialogs } = useAppStores();
  const isBusy = useRef(false);

  async function handlePress(): Promise<void> {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    try {
      await onPress();
    } catch (error) {
      await dialogs.showError(error);
    } finally {
      isBusy.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        void handlePress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
