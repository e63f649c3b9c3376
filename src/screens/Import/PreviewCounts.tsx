import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppearance, usePalette } from '../../hooks/useAppearance';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import type { ImportPreview } from '../../rules/import/types';
import { RADIUS, SPACE } from '../../theme/metrics';

const COUNT_STYLES = [
  { key: 'newCount', tone: 'green', icon: 'plus-circle-outline' },
  { key: 'updatedCount', tone: 'blue', icon: 'pencil-outline' },
  { key: 'unchangedCount', tone: 'stone', icon: 'equal' },
  { key: 'refusedCount', tone: 'red', icon: 'alert-octagon-outline' },
] as const;

export function PreviewCounts({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const { tones } = usePalette();
  const { isCompact } = useAppearance();
  return (
    <Inline gap="xs" isWrapping>
      {COUNT_STYLES.map(({ key, tone, icon }) => {
        const { fill, text } = tones[preview[key] > 0 ? tone : 'stone'];
        const count = formatNumber(preview[key]);
        const label = t(`importing.counts.${key}`);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            style={[
              styles.count,
              isCompact && styles.halfWidth,
              { backgroundColor: fill },
            ]}
          >
            <Inline gap="xs">
              <Icon name={icon} size={15} color={text} />
              <Text variant="heading" isSlab={false} isBold color={text}>
                {count}
              </Text>
            </Inline>
            <Text variant="caption" color={text}>
              {label}
            </Text>
          </View>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    borderRadius: RADIUS.plate,
    flexGrow: 1,
    padding: SPACE.sm,
  },
  halfWidth: { flexBasis: '45%' },
});
