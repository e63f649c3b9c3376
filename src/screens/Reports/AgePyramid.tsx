import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Legend } from '../../components/charts/Legend';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppearance } from '../../hooks/useAppearance';
import { useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { type AgeBand, listAgeBands } from '../../rules/reports';
import { sumBy } from '../../utils/collections';
import { ChartCard, type ChartProps } from './ChartCard';

const LEGEND = [
  { tone: 'blue', label: t('enums.sex.M') },
  { tone: 'orange', label: t('enums.sex.F') },
] as const;

function getBandLabel({ minAge, maxAge }: AgeBand): string {
  if (minAge === null) {
    return '?';
  }
  return maxAge === null ? `${minAge}+` : `${minAge}–${maxAge}`;
}

export function AgePyramid({
  report: { population },
}: ChartProps): ReactElement {
  const { textScale } = useAppearance();
  const title = t('reports.pyramid');
  const bands = listAgeBands(population, useToday()).reverse();
  const max = Math.max(1, ...bands.flatMap(({ M, F }) => [M, F]));
  const unknownSexCount = sumBy(bands, ({ unknown }) => unknown);
  const summary = bands
    .map(
      (band) =>
        `${getBandLabel(band)}: ${t('family.sexCounts', { femaleCount: band.F, maleCount: band.M })}`,
    )
    .join('; ');
  const countStyle = { width: (String(max).length * 8 + 4) * textScale };
  return (
    <ChartCard
      title={title}
      caption={t('reports.pyramidCaption')}
      isEmpty={sumBy(bands, ({ M, F }) => M + F) + unknownSexCount === 0}
    >
      <Stack gap="xs" accessible role="img" aria-label={`${title}: ${summary}`}>
        {bands.map((band) => (
          <Inline key={getBandLabel(band)} gap="xs">
            <Text variant="caption" isBold style={countStyle}>
              {band.M}
            </Text>
            <View style={styles.mirrored}>
              <SegmentBar
                segments={[{ tone: 'blue', value: band.M }]}
                max={max}
                height={16}
              />
            </View>
            <Text
              variant="caption"
              isMuted
              isCentered
              style={{ width: 42 * textScale }}
            >
              {getBandLabel(band)}
            </Text>
            <View style={layoutStyles.fill}>
              <SegmentBar
                segments={[{ tone: 'orange', value: band.F }]}
                max={max}
                height={16}
              />
            </View>
            <Text variant="caption" isBold style={countStyle}>
              {band.F}
            </Text>
          </Inline>
        ))}
      </Stack>
      <Legend entries={LEGEND} />
      {unknownSexCount > 0 && (
        <Text variant="detail" isMuted>
          {t('reports.unknownSex', { count: unknownSexCount })}
        </Text>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  mirrored: { flex: 1, transform: [{ scaleX: -1 }] },
});
