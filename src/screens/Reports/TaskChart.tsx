import type { ReactElement } from 'react';
import { BarList } from '../../components/charts/BarList';
import { toStatusOption } from '../../components/statusOptions';
import { t } from '../../i18n';
import { formatPercentage } from '../../i18n/format';
import { ChartCard, type ChartProps, toCountBar } from './ChartCard';

export function TaskChart({ report: { tasks } }: ChartProps): ReactElement {
  const title = t('reports.tasks');
  const rows = [
    toCountBar(toStatusOption('occurrenceStatus', 'done'), tasks.done),
    toCountBar(toStatusOption('occurrenceStatus', 'overdue'), tasks.overdue),
    toCountBar({ label: t('reports.notYetDue'), tone: 'blue' }, tasks.upcoming),
  ];
  return (
    <ChartCard
      title={title}
      figure={formatPercentage(tasks.percent)}
      caption={t('reports.doneOfDue', { done: tasks.done, total: tasks.total })}
      isEmpty={tasks.total === 0}
    >
      <BarList title={title} rows={rows} />
    </ChartCard>
  );
}
