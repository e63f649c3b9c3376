import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  defineThemedStyles,
  useAppearance,
  usePalette,
} from '../hooks/useAppearance';
import type { Option } from '../i18n/enumLabels';
import { RADIUS, SPACE } from '../theme/metrics';
import type { StatusStyle } from '../theme/statusStyles';
import { splitIntoChunks } from '../utils/collections';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type KeyOption<Value> = Option<Value> & Partial<StatusStyle>;

interface Props<Value> {
  label: string;
  options: readonly KeyOption<Value>[];
  columnCount: number;
  /** The column count when the text is large. */
  crampedColumnCount?: number;
  /** Without it the keys are buttons that act at once. */
  value?: Value | null;
  isDisabled?: boolean;
  onChange(value: Value): unknown;
}

/** Large keys for gloved hands. */
export function KeyGrid<Value>({
  label,
  options,
  columnCount,
  crampedColumnCount = 2,
  value,
  isDisabled,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { isCramped } = useAppearance();
  const isChoice = value !== undefined;

  function renderKey(option: KeyOption<Value>): ReactElement {
    const isSelected = option.value === value;
    const highlight = option.tone
      ? palette.tones[option.tone]
      : { fill: palette.band, text: palette.onBand };
    const { fill, text } =
      isSelected || (!isChoice && option.tone)
        ? highlight
        : { fill: palette.surface, text: palette.ink };
    return (
      <Touchable
        key={option.label}
        role={isChoice ? 'radio' : 'button'}
        aria-checked={isChoice ? isSelected : undefined}
        disabled={isDisabled}
        onPress={() => onChange(option.value)}
        style={[
          styles.key,
          option.icon && styles.tall,
          { backgroundColor: fill },
          isSelected && styles.selected,
        ]}
      >
        {option.icon && <Icon name={option.icon} color={text} />}
        <Text variant="detail" isBold isCentered color={text}>
          {option.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="sm" role={isChoice ? 'radiogroup' : 'group'} aria-label={label}>
      {splitIntoChunks(
        options,
        isCramped ? crampedColumnCount : columnCount,
      ).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
    </Stack>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.sm },
  key: {
    alignItems: 'center',
    borderColor: palette.outline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
  },
  tall: { minHeight: 68 },
  selected: { borderColor: palette.ink, boxShadow: `0 0 0 2px ${palette.ink}` },
}));
