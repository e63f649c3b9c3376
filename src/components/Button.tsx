import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { usePalette } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import type { IconName } from '../theme/statusStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { fill: 'surface', text: 'ink', border: 'outline' },
  primary: { fill: 'action', text: 'onAction', border: 'link' },
  danger: { fill: 'danger', text: 'onDanger', border: 'danger' },
  dangerOutline: { fill: 'surface', text: 'dangerText', border: 'dangerText' },
} as const satisfies Record<string, Record<string, keyof Palette>>;

export interface ButtonProps {
  label: string;
  /** For a short label that needs its context spelled out. */
  accessibleName?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: PressHandler;
}

export function Button({
  label,
  accessibleName = label,
  icon,
  variant = 'plain',
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, text, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={palette[text]} />}
      <Text isBold isCentered color={palette[text]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
