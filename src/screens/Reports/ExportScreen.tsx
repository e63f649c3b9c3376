import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/Banner';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { FieldFrame } from '../../components/form/FieldFrame';
import { JobProgress } from '../../components/JobProgress';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useJob } from '../../hooks/useJob';
import { t } from '../../i18n';
import { formatPeriod } from '../../i18n/format';
import {
  createExport,
  EXPORT_PERMISSION,
} from '../../services/export/createExport';
import {
  deliverFile,
  type DeliveryMethod,
} from '../../services/temporaryFiles';

export function ExportScreen({
  route: { params: period },
}: ScreenProps<'Export'>): ReactElement {
  const { services, commands, notices } = useAppStores();
  const [isAllDates, setIsAllDates] = useState(false);
  const job = useJob({
    failureTitle: t('exporting.failed'),
    cancelled: t('exporting.cancelled'),
  });
  const options = [
    { value: false, label: formatPeriod(period) },
    { value: true, label: t('exporting.allDates') },
  ];

  async function exportRecords(method: DeliveryMethod): Promise<void> {
    const actor = await commands.authorize(EXPORT_PERMISSION.access);
    if (actor) {
      await job.run(async (control) => {
        const file = await createExport(
          services,
          actor,
          isAllDates ? null : period,
          control,
        );
        await deliverFile(services.device, file, method);
        notices.show(t('exporting.finished', { name: file.name }));
      });
    }
  }

  return (
    <Page title={t('exporting.title')}>
      <ScrollBody>
        <Text>{t('exporting.intro')}</Text>
        <FieldFrame label={t('reports.period')}>
          <Segments
            label={t('reports.period')}
            options={options}
            value={isAllDates}
            onChange={setIsAllDates}
          />
        </FieldFrame>
        <Banner
          tone="amber"
          icon="lock-open-variant-outline"
          message={t('exporting.warning')}
        />
        {job.percent === null && <DeliveryButtons onDeliver={exportRecords} />}
        <JobProgress job={job} label={t('exporting.progress')} />
      </ScrollBody>
    </Page>
  );
}
