import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { Icon } from '../../components/Icon';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePalette } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { RADIUS, SPACE } from '../../theme/metrics';
import { STATUS_STYLES } from '../../theme/statusStyles';
import type { DashboardCounts } from '../../types/dashboard';
import { HEALTH_STATUSES, type HealthStatus } from '../../types/elephants';
import { sumBy } from '../../utils/collections';

export function HealthCard({
  counts,
}: {
  counts: DashboardCounts;
}): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const total = sumBy(HEALTH_STATUSES, (status) => counts[status]);

  function renderStatus(healthStatus: HealthStatus): ReactElement {
    const { tone, icon } = STATUS_STYLES.health[healthStatus];
    const { fill, text } =
      palette.tones[counts[healthStatus] > 0 ? tone : 'stone'];
    return (
      <Touchable
        key={healthStatus}
        onPress={() => navigation.navigate('Elephants', { healthStatus })}
        style={[styles.status, { backgroundColor: fill }]}
      >
        <Inline gap="xs">
          {counts[healthStatus] < 1000 && (
            <Icon name={icon} size={15} color={text} />
          )}
          <Text variant="heading" isSlab={false} isBold color={text}>
            {counts[healthStatus]}
          </Text>
        </Inline>
        <Text variant="caption" color={text}>
          {getEnumLabel('health', healthStatus)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Elephants', {})}
        style={styles.summary}
      >
        <Icon name="elephant" size={28} />
        <View style={layoutStyles.fill}>
          <Text variant="heading">
            {t('elephants.count', { count: total })}
          </Text>
          {total === 0 && (
            <Text variant="detail" isMuted>
              {t('elephants.empty')}
            </Text>
          )}
        </View>
        {counts.herdCount > 0 && (
          <Text variant="detail" isMuted>
            {t('family.herdCount', { count: counts.herdCount })}
          </Text>
        )}
        <Icon name="chevron-right" />
      </Touchable>
      <Stack gap="sm">
        {total > 0 && (
          <SegmentBar
            height={10}
            segments={HEALTH_STATUSES.map((status) => ({
              tone: STATUS_STYLES.health[status].tone,
              value: counts[status],
            }))}
          />
        )}
        <Inline gap="xs" isWrapping>
          {HEALTH_STATUSES.map(renderStatus)}
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    marginVertical: -SPACE.sm,
  },
  status: {
    alignItems: 'center',
    borderRadius: RADIUS.plate,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
  },
});
