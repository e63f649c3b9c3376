import type { ReactElement } from 'react';
import { BarList } from '../../components/charts/BarList';
import { listStatusOptions } from '../../components/statusOptions';
import { t } from '../../i18n';
import { countHealthGroup } from '../../rules/reports';
import { HEALTH_STATUSES } from '../../types/elephants';
import { sumBy } from '../../utils/collections';
import { ChartCard, type ChartProps, toCountBar } from './ChartCard';

const GROUPS = [
  ...listStatusOptions('health', HEALTH_STATUSES),
  ...listStatusOptions('lifeStatus', ['deceased', 'relocated'] as const),
];

export function HealthChart({
  report: { population },
}: ChartProps): ReactElement {
  const title = t('reports.health');
  const count = sumBy(population, (cohort) => cohort.count);
  return (
    <ChartCard
      title={title}
      caption={t('reports.healthCaption', { count })}
      isEmpty={count === 0}
    >
      <BarList
        title={title}
        rows={GROUPS.map((group) =>
          toCountBar(group, countHealthGroup(population, group.value)),
        )}
      />
    </ChartCard>
  );
}
