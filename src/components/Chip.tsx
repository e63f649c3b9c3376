import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../hooks/useAppearance';
import type { EnumValue } from '../i18n/enumLabels';
import { RADIUS, SPACE } from '../theme/metrics';
import type { StatusStyle } from '../theme/statusStyles';
import { Icon } from './Icon';
import { Inline } from './layout';
import { type StatusEnum, toStatusOption } from './statusOptions';
import { Text } from './Text';

export function Chip({
  tone,
  icon,
  label,
}: StatusStyle & { label: string }): ReactElement {
  const { text, fill } = usePalette().tones[tone];
  return (
    <Inline gap="xs" style={[styles.chip, { backgroundColor: fill }]}>
      <Icon name={icon} size={16} color={text} />
      <Text variant="caption" isBold color={text}>
        {label}
      </Text>
    </Inline>
  );
}

export function StatusChip<Name extends StatusEnum>({
  of: enumName,
  value,
}: {
  of: Name;
  value: EnumValue<Name>;
}): ReactElement {
  return <Chip {...toStatusOption(enumName, value)} />;
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.round,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
