import { Fragment, type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { BarList, type BarRow } from '../../components/charts/BarList';
import { Legend } from '../../components/charts/Legend';
import { Text } from '../../components/Text';
import { PAGE_SIZE } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import type { ItemConsumption } from '../../types/reports';
import { groupBy } from '../../utils/collections';
import { ChartCard, type ChartProps } from './ChartCard';

const INITIAL_ITEM_COUNT = 8;

function toConsumptionBar({
  name,
  unit,
  usedQty,
  lostQty,
}: ItemConsumption): BarRow {
  return {
    label: name,
    valueText: formatQuantity(usedQty, unit),
    detail:
      lostQty > 0
        ? t('reports.lost', { quantity: formatQuantity(lostQty, unit) })
        : undefined,
    segments: [
      { tone: 'blue', value: usedQty },
      { tone: 'red', value: lostQty },
    ],
  };
}

/** Each unit has a scale of its own, since litres and bales do not compare. */
export function ConsumptionChart({
  report: { consumption },
}: ChartProps): ReactElement {
  const [itemCount, setItemCount] = useState(INITIAL_ITEM_COUNT);
  const title = t('reports.consumption');
  const itemsByUnit = groupBy(
    consumption.slice(0, itemCount),
    ({ unit }) => unit,
  );
  return (
    <ChartCard
      title={title}
      caption={t('reports.itemCount', { count: consumption.length })}
      isEmpty={consumption.length === 0}
    >
      {[...itemsByUnit].map(([unit, items]) => (
        <Fragment key={unit}>
          <Text isBold>{t('reports.inUnit', { unit })}</Text>
          <BarList title={title} rows={items.map(toConsumptionBar)} />
        </Fragment>
      ))}
      <Legend
        entries={[
          { tone: 'blue', label: t('reports.used') },
          { tone: 'red', label: t('enums.reason.loss') },
        ]}
      />
      {consumption.length > itemCount && (
        <Button
          icon="chevron-down"
          label={t('common.showMore')}
          onPress={() => setItemCount(itemCount + PAGE_SIZE)}
        />
      )}
    </ChartCard>
  );
}
