import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/CommandButton';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { importRows } from '../../services/import/commands';
import type { ReserveInfo } from '../../services/reserve/queries';

export function DataSettings({
  reserve: { name, lastBackupAt },
}: {
  reserve: ReserveInfo;
}): ReactElement {
  const { services, commands, dialogs, lifecycle } = useAppStores();
  const navigation = useAppNavigation();
  const now = useNow();
  const lastBackup = lastBackupAt
    ? t('backup.last', { time: formatDateTime(lastBackupAt, now) })
    : t('backup.never');

  async function eraseAllData(): Promise<void> {
    const actor = await commands.authorize('pin');
    const isConfirmed =
      actor &&
      (await dialogs.askConfirmation({
        title: t('settings.eraseTitle'),
        message: t('settings.eraseMessage', { lastBackup }),
        requiredText: name,
        confirmLabel: t('settings.eraseConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await services.storage.commitErase(actor);
      await lifecycle.start();
    }
  }

  return (
    <Card title={t('settings.data')}>
      <Text>{lastBackup}</Text>
      <Button
        variant="primary"
        icon="content-save-outline"
        label={t('backup.title')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Button
        icon="backup-restore"
        label={t('restore.fromBackup')}
        onPress={() => navigation.navigate('Restore')}
      />
      <CommandButton
        command={importRows}
        icon="file-import-outline"
        label={t('common.import')}
        onPress={() => navigation.navigate('Import', {})}
      />
      <Button
        variant="dangerOutline"
        icon="delete-forever-outline"
        label={t('settings.erase')}
        onPress={eraseAllData}
      />
    </Card>
  );
}
