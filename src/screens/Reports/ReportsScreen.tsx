import { type ReactElement, useState } from 'react';
import { CommandButton } from '../../components/CommandButton';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { QueryError } from '../../components/QueryError';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatPeriod } from '../../i18n/format';
import { EXPORT_PERMISSION } from '../../services/export/createExport';
import { getReport } from '../../services/reports/queries';
import { getTrailingPeriod } from '../../utils/dates';
import { AgePyramid } from './AgePyramid';
import { ConsumptionChart } from './ConsumptionChart';
import { FeedingChart } from './FeedingChart';
import { HealthChart } from './HealthChart';
import { IncidentChart } from './IncidentChart';
import { DEFAULT_PERIOD_DAYS, PeriodPicker } from './PeriodPicker';
import { TaskChart } from './TaskChart';
import { VitalEventsChart } from './VitalEventsChart';

export function ReportsScreen({
  navigation,
}: ScreenProps<'Reports'>): ReactElement {
  const [period, setPeriod] = useState(
    getTrailingPeriod(useToday(), DEFAULT_PERIOD_DAYS),
  );
  const query = useLiveQuery(getReport, period);
  const report = query.data;
  return (
    <Page title={t('reports.title')}>
      <ScrollBody>
        <PeriodPicker period={period} onChange={setPeriod} />
        <Heading title={formatPeriod(period)}>
          <CommandButton
            command={EXPORT_PERMISSION}
            icon="export-variant"
            label={t('exporting.title')}
            onPress={() => navigation.navigate('Export', period)}
          />
        </Heading>
        <QueryError state={query} />
        {report && (
          <>
            <HealthChart report={report} />
            <IncidentChart report={report} />
            <FeedingChart report={report} />
            <TaskChart report={report} />
            <ConsumptionChart report={report} />
            <VitalEventsChart report={report} />
            <AgePyramid report={report} />
          </>
        )}
      </ScrollBody>
    </Page>
  );
}
