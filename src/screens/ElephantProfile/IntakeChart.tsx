import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ColumnChart } from '../../components/charts/ColumnChart';
import { Legend } from '../../components/charts/Legend';
import type { Segment } from '../../components/charts/SegmentBar';
import { useToday } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatPercentage, formatShortDate } from '../../i18n/format';
import {
  INTAKE_CHART_DAYS,
  listDailyIntake,
} from '../../services/care/queries';
import { getTrailingPeriod, listDates } from '../../utils/dates';

export function IntakeChart({
  elephantId,
}: {
  elephantId: string;
}): ReactElement | null {
  const today = useToday();
  const { data: days = [] } = useLiveQuery(listDailyIntake, elephantId);
  if (days.length === 0) {
    return null;
  }
  const title = t('care.intakeTitle', { count: INTAKE_CHART_DAYS });
  const columns = listDates(getTrailingPeriod(today, INTAKE_CHART_DAYS)).map(
    (date) => {
      const value = days.find((day) => day.date === date)?.eatenPercent;
      const segments: Segment[] =
        value === undefined
          ? []
          : [
              { tone: 'green', value },
              { tone: 'orange', value: 100 - value },
            ];
      return { label: formatShortDate(date), segments };
    },
  );
  const summary = days
    .map(
      ({ date, eatenPercent }) =>
        `${formatShortDate(date)} ${formatPercentage(eatenPercent)}`,
    )
    .join(', ');
  return (
    <Card title={title}>
      <ColumnChart
        summary={`${title}: ${summary}`}
        columns={columns}
        max={100}
        unit="%"
      />
      <Legend
        entries={[
          { tone: 'green', label: t('care.eaten') },
          { tone: 'orange', label: t('care.left') },
        ]}
      />
    </Card>
  );
}
