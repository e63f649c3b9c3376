import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineThemedStyles, usePalette } from '../hooks/useAppearance';
import type { Option } from '../i18n/enumLabels';
import { RADIUS, SPACE } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Tabs switch what the page shows. Radios choose a value. */
  role?: 'tab' | 'radio';
  onChange(value: Value): unknown;
}

/** A segmented control. It wraps when its labels do not fit on one line. */
export function Segments<Value>({
  label,
  options,
  value,
  role = 'radio',
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const state =
          role === 'tab'
            ? { 'aria-selected': isSelected }
            : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.label}
            role={role}
            {...state}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {isSelected && role === 'radio' && (
              <Icon name="check" size={16} color={palette.onBand} />
            )}
            <Text
              isBold={isSelected}
              isCentered
              color={isSelected ? palette.onBand : palette.ink}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  // The gaps show the group's background as dividers.
  group: {
    backgroundColor: palette.outline,
    borderColor: palette.outline,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
  },
  segment: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACE.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
  },
  selected: { backgroundColor: palette.band },
}));
