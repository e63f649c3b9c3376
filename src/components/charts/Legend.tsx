import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useAppearance';
import { SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Inline } from '../layout';
import { Text } from '../Text';

export function Legend({
  entries,
}: {
  entries: readonly { tone: Tone; label: string }[];
}): ReactElement {
  const { marks } = usePalette();
  return (
    <Inline gap="xs" isWrapping>
      {entries.map(({ tone, label }) => (
        <Inline key={label} gap="xs" style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: marks[tone] }]} />
          <Text variant="detail">{label}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  entry: { marginRight: SPACE.sm, maxWidth: '100%' },
  swatch: { borderRadius: 3, height: 12, width: 12 },
});
