import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDateTime, formatNumber } from '../../i18n/format';
import type { BackupSummary } from '../../types/backup';

const COUNT_LABELS = {
  elephantCount: t('elephants.title'),
  staffCount: t('staff.title'),
  medicalRecordCount: t('medical.timeline'),
  feedingCount: t('care.feeding.title'),
  incidentCount: t('incidents.title'),
  itemCount: t('restore.items'),
  fenceCount: t('restore.fences'),
  photoCount: t('photos.photos'),
};

export function RestorePreview({
  summary,
}: {
  summary: BackupSummary;
}): ReactElement {
  const { services, commands, dialogs, lifecycle, notices } = useAppStores();
  const now = useNow();
  const { reserveName, createdAt } = summary;

  async function restoreBackup(): Promise<void> {
    const isConfirmed =
      lifecycle.phase !== 'ready' ||
      ((await commands.authorize('manager')) &&
        (await dialogs.askConfirmation({
          title: t('restore.confirmTitle'),
          message: t('restore.confirmMessage'),
          confirmLabel: t('restore.confirm'),
          isDestructive: true,
        })));
    if (isConfirmed) {
      await services.storage.commitRestore();
      await lifecycle.start();
      if (lifecycle.phase === 'ready') {
        notices.show(t('restore.finished'));
      }
    }
  }

  return (
    <Card title={reserveName}>
      <LabeledValue
        label={t('restore.createdAt')}
        value={createdAt && formatDateTime(createdAt, now)}
      />
      <Stack gap="xs">
        {Object.entries(COUNT_LABELS).map(([key, label]) => (
          <Inline key={key}>
            <Text style={layoutStyles.fill}>{label}</Text>
            <Text isBold>
              {formatNumber(summary[key as keyof typeof COUNT_LABELS])}
            </Text>
          </Inline>
        ))}
      </Stack>
      <Button
        variant="primary"
        icon="backup-restore"
        label={t('restore.restore')}
        onPress={restoreBackup}
      />
    </Card>
  );
}
