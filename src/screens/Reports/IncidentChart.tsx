import type { ReactElement } from 'react';
import { BarList, type BarRow } from '../../components/charts/BarList';
import { Legend } from '../../components/charts/Legend';
import type { Segment } from '../../components/charts/SegmentBar';
import { listStatusOptions } from '../../components/statusOptions';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatNumber } from '../../i18n/format';
import { SEVERITIES } from '../../types/incidents';
import type { IncidentCount } from '../../types/reports';
import { groupBy, sumBy } from '../../utils/collections';
import { joinDetails } from '../../utils/text';
import { ChartCard, type ChartProps } from './ChartCard';

const SEVERITY_OPTIONS = listStatusOptions('severity', SEVERITIES);

function sumCounts(incidents: readonly IncidentCount[]): number {
  return sumBy(incidents, ({ count }) => count);
}

function splitBySeverity(
  incidents: readonly IncidentCount[],
): (Segment & { label: string })[] {
  return SEVERITY_OPTIONS.map(({ value: severity, tone, label }) => {
    const value = sumCounts(
      incidents.filter((incident) => incident.severity === severity),
    );
    return { tone, value, label: `${label} ${value}` };
  });
}

export function IncidentChart({
  report: { incidents },
}: ChartProps): ReactElement {
  const title = t('reports.incidents');
  const count = sumCounts(incidents);
  const rows = [...groupBy(incidents, ({ type }) => type)]
    .sort(([, first], [, second]) => sumCounts(second) - sumCounts(first))
    .map(([type, group]): BarRow => {
      const segments = splitBySeverity(group).filter(({ value }) => value > 0);
      return {
        label: getEnumLabel('incidentType', type),
        valueText: formatNumber(sumCounts(group)),
        detail: joinDetails(...segments.map(({ label }) => label)),
        segments,
      };
    });
  return (
    <ChartCard
      title={title}
      caption={t('elephants.recordCounts.incidents', { count })}
      isEmpty={count === 0}
    >
      <BarList title={title} rows={rows} />
      <Legend entries={splitBySeverity(incidents)} />
    </ChartCard>
  );
}
