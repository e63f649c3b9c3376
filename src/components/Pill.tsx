import type { ReactElement } from 'react';
import { defineThemedStyles, usePalette } from '../hooks/useAppearance';
import { RADIUS, SPACE } from '../theme/metrics';
import type { IconName } from '../theme/statusStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';

interface Props {
  label: string;
  accessibleName?: string;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  trailingIcon?: IconName;
  onPress: PressHandler;
}

/** A rounded key for filters, suggestions and multiple choices. */
export function Pill({
  label,
  accessibleName = label,
  role = 'button',
  isSelected = false,
  trailingIcon,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = isSelected ? palette.onBand : palette.ink;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected]}
    >
      {isSelected && !trailingIcon && (
        <Icon name="check" size={16} color={color} />
      )}
      <Text variant="detail" isBold color={color} numberOfLines={2}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  pill: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 2,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
  },
  selected: { backgroundColor: palette.band },
}));
