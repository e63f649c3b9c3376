import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { useInputStyles } from '../Input';
import { layoutStyles } from '../layout';
import { Text } from '../Text';
import { type PressHandler, Touchable } from '../Touchable';

const SELECTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

interface Props {
  label: string;
  detail?: string;
  role: keyof typeof SELECTION_ICONS;
  isSelected: boolean;
  onPress: PressHandler;
}

export function OptionRow({
  label,
  detail,
  role,
  isSelected,
  onPress,
}: Props): ReactElement {
  const styles = useInputStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.frame, styles.padded]}
    >
      <Icon
        name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
      />
      <View style={layoutStyles.fill}>
        <Text isBold={isSelected}>{label}</Text>
        {Boolean(detail) && (
          <Text variant="detail" isMuted>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
