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
  /** Fewer columns are used if the longest word would not fit. */
  columnCount: number;
  /** Without it the keys are buttons that act at once. */
  value?: Value | null;
  isDisabled?: boolean;
  onChange(value: Value): unknown;
}

/** Estimates in points, for normal-size text. */
const CHARACTER_WIDTH = 7;
const KEY_MARGIN = 16;

function countFittingColumns(
  options: readonly Option<unknown>[],
  scaledWidth: number,
): number {
  const wordLengths = options
    .flatMap(({ label }) => label.split(/[ -]/))
    .map((word) => word.length);
  const keyWidth = Math.max(...wordLengths) * CHARACTER_WIDTH + KEY_MARGIN;
  return Math.max(1, Math.floor((scaledWidth - 2 * SPACE.lg) / keyWidth));
}

/** Large keys for gloved hands. */
export function KeyGrid<Value>({
  label,
  options,
  columnCount,
  value,
  isDisabled,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { scaledWidth } = useAppearance();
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
        Math.min(columnCount, countFittingColumns(options, scaledWidth)),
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
