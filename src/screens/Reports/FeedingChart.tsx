import type { ReactElement } from 'react';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { Legend } from '../../components/charts/Legend';
import { listStatusOptions } from '../../components/statusOptions';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import {
  formatDate,
  formatNumber,
  formatPercentage,
  formatShortDate,
} from '../../i18n/format';
import { getGranularity, type Granularity } from '../../rules/reports';
import { ChartCard, type ChartProps } from './ChartCard';

const OUTCOMES = listStatusOptions('occurrenceStatus', [
  'done',
  'skipped',
  'overdue',
] as const);

const GRANULARITY_CAPTIONS: Record<Granularity, string> = {
  day: t('reports.perDay'),
  week: t('reports.perWeek'),
  month: t('reports.perMonth'),
};

export function FeedingChart({
  report: { feedings, feedingBuckets, period },
}: ChartProps): ReactElement {
  const title = t('reports.feedings');
  const granularity = getGranularity(period);
  const legend = OUTCOMES.map(({ value, tone, label }) => ({
    tone,
    label: `${label} ${formatNumber(feedings[value])}`,
  }));
  const columns = feedingBuckets.map((bucket) => ({
    label:
      granularity === 'month'
        ? formatDate(bucket.date)
        : formatShortDate(bucket.date),
    segments: OUTCOMES.map(({ value, tone }) => ({
      tone,
      value: bucket[value],
    })),
  }));
  return (
    <ChartCard
      title={title}
      figure={formatPercentage(feedings.percent)}
      caption={t('reports.doneOfDue', {
        done: formatNumber(feedings.done),
        total: formatNumber(feedings.total),
      })}
      isEmpty={feedings.total === 0}
    >
      <Text variant="caption" isMuted>
        {GRANULARITY_CAPTIONS[granularity]}
      </Text>
      <ColumnChart
        summary={`${title}: ${legend.map(({ label }) => label).join(', ')}`}
        columns={columns}
      />
      <Legend entries={legend} />
    </ChartCard>
  );
}
