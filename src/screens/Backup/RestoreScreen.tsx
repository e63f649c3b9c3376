import { type ReactElement, useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Input, SECRET_INPUT_PROPS } from '../../components/Input';
import { JobProgress } from '../../components/JobProgress';
import { LabeledValue } from '../../components/LabeledValue';
import { PageFrame } from '../../components/page/PageFrame';
import { PageHeader } from '../../components/page/PageHeader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Text } from '../../components/Text';
import type { LocalFile } from '../../device/ports';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useJob } from '../../hooks/useJob';
import { t } from '../../i18n';
import { classifyBackupFile } from '../../services/storage/backupFile';
import type { BackupInspection } from '../../types/backup';
import type { Actor } from '../../types/staff';
import { RestorePreview } from './RestorePreview';

interface Selection {
  actor: Actor;
  file: LocalFile;
  isEncrypted: boolean;
}

export function RestoreScreen({
  navigation,
}: ScreenProps<'Restore'>): ReactElement {
  const { services, commands, dialogs, lifecycle } = useAppStores();
  const { device, storage } = services;
  const job = useJob({
    failureTitle: t('restore.failed'),
    cancelled: t('restore.cancelled'),
  });
  const [selection, setSelection] = useState<Selection>();
  const [passphrase, setPassphrase] = useState('');
  const [inspection, setInspection] = useState<BackupInspection | null>(null);
  const isIdle = job.percent === null;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        storage
          .discardStagedRestore()
          .catch((error: unknown) => dialogs.showError(error)),
      ),
    [dialogs, navigation, storage],
  );

  async function inspectFile({
    actor,
    file: { path },
  }: Selection): Promise<void> {
    setInspection(null);
    setInspection(
      await job.run((control) =>
        storage.stageRestore(actor, { path, passphrase }, control),
      ),
    );
  }

  async function chooseFile(): Promise<void> {
    // Before a reserve is open there is no PIN to ask for.
    const actor = await commands.authorize(
      lifecycle.phase === 'ready' ? 'pin' : 'anyone',
    );
    const file = actor && (await device.documents.pickFile());
    if (file) {
      const nextSelection = {
        actor,
        file,
        isEncrypted:
          (await classifyBackupFile(device.files, file.path)) === 'encrypted',
      };
      setSelection(nextSelection);
      setInspection(null);
      if (!nextSelection.isEncrypted) {
        await inspectFile(nextSelection);
      }
    }
  }

  return (
    <PageFrame header={<PageHeader title={t('restore.title')} />}>
      <ScrollBody>
        <Text>{t('restore.intro')}</Text>
        <Button
          variant={selection ? 'plain' : 'primary'}
          icon="folder-open-outline"
          label={t('restore.choose')}
          isDisabled={!isIdle}
          onPress={chooseFile}
        />
        <LabeledValue label={t('restore.file')} value={selection?.file.name} />
        {selection?.isEncrypted && inspection?.status !== 'valid' && (
          <>
            <FieldFrame label={t('backup.passphrase')} isRequired>
              <Input
                aria-label={t('backup.passphrase')}
                value={passphrase}
                onChangeText={setPassphrase}
                {...SECRET_INPUT_PROPS}
              />
            </FieldFrame>
            <Button
              variant="primary"
              label={t('restore.open')}
              isDisabled={!isIdle || passphrase === ''}
              onPress={() => inspectFile(selection)}
            />
          </>
        )}
        <JobProgress job={job} label={t('restore.progress')} />
        {inspection?.status === 'invalid' && (
          <>
            <Banner
              tone="red"
              icon="file-alert-outline"
              message={t('restore.invalid')}
            />
            <Text>{t(`restore.problems.${inspection.problem}`)}</Text>
          </>
        )}
        {inspection?.status === 'valid' && (
          <RestorePreview summary={inspection.summary} />
        )}
      </ScrollBody>
    </PageFrame>
  );
}
