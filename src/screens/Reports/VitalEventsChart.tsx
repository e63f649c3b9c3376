import type { ReactElement } from 'react';
import { BarList } from '../../components/charts/BarList';
import { LabeledValue } from '../../components/LabeledValue';
import { t } from '../../i18n';
import { ChartCard, type ChartProps, toCountBar } from './ChartCard';

export function VitalEventsChart({
  report: { vitalCounts },
}: ChartProps): ReactElement {
  const { birthCount, deathCount, carcassCount, illegalKillCount } =
    vitalCounts;
  const title = t('reports.vital');
  const rows = [
    toCountBar({ label: t('reports.births'), tone: 'green' }, birthCount),
    toCountBar({ label: t('reports.deaths'), tone: 'stone' }, deathCount),
  ];
  return (
    <ChartCard
      title={title}
      caption={t('reports.vitalCaption')}
      isEmpty={birthCount + deathCount === 0}
    >
      <BarList title={title} rows={rows} />
      <LabeledValue
        label={t('reports.pike')}
        value={
          carcassCount > 0
            ? t('reports.pikeValue', {
                ratio: (illegalKillCount / carcassCount).toFixed(2),
                illegalKillCount,
                carcassCount,
              })
            : t('reports.noCarcasses')
        }
      />
    </ChartCard>
  );
}
