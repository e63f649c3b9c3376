import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getGrowth } from '../../services/medical/queries';

export function GrowthCharts({
  elephantId,
}: {
  elephantId: string;
}): ReactElement {
  const {
    data: { weights, bodyConditions } = { weights: [], bodyConditions: [] },
  } = useLiveQuery(getGrowth, elephantId);
  const latestWeight = weights.at(-1);
  const latestCondition = bodyConditions.at(-1);
  return (
    <>
      {latestWeight && (
        <Card title={t('medical.latestWeight', { weight: latestWeight.value })}>
          <LineChart
            title={t('medical.weight')}
            points={weights}
            unit={` ${t('units.kg')}`}
          />
        </Card>
      )}
      {latestCondition && (
        <Card
          title={t('medical.latestCondition', { score: latestCondition.value })}
        >
          <LineChart
            title={t('medical.bodyCondition')}
            points={bodyConditions}
            range={[1, 5]}
          />
        </Card>
      )}
    </>
  );
}
