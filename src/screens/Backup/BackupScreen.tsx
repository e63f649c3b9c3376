import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FormBody } from '../../components/form/FormBody';
import { TextField } from '../../components/form/TextField';
import { SECRET_INPUT_PROPS } from '../../components/Input';
import { JobProgress } from '../../components/JobProgress';
import { Page } from '../../components/page/Page';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useAppForm';
import { closeScreen } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useJob } from '../../hooks/useJob';
import { t } from '../../i18n';
import { backupOptionsSchema } from '../../rules/reserve';
import { getSavedValue } from '../../services/command';
import { recordBackup } from '../../services/reserve/commands';
import { createBackup } from '../../services/storage/createBackup';
import {
  deliverFile,
  type DeliveryMethod,
} from '../../services/temporaryFiles';

export function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactElement {
  const { services, commands, dialogs, notices } = useAppStores();
  const job = useJob({
    failureTitle: t('backup.failed'),
    cancelled: t('backup.cancelled'),
  });
  const { control, handleSubmit } = useSchemaForm(backupOptionsSchema, {
    isProtected: true,
    passphrase: '',
    repeatedPassphrase: '',
  });
  const isProtected = useWatch({ control, name: 'isProtected' });

  /** The share sheet cannot tell whether the receiving app kept the file. */
  function confirmShared(): Promise<boolean> {
    return dialogs.askConfirmation({
      title: t('backup.sharedTitle'),
      message: t('backup.sharedMessage'),
      confirmLabel: t('backup.sharedConfirm'),
      cancelLabel: t('common.no'),
    });
  }

  async function backUp(
    method: DeliveryMethod,
    passphrase: string,
  ): Promise<void> {
    const actor = await commands.authorize(recordBackup.access);
    if (!actor) {
      return;
    }
    const backup = await job.run(async (jobControl) => {
      const file = await createBackup(
        services,
        actor,
        isProtected ? passphrase : '',
        jobControl,
      );
      await deliverFile(services.device, file, method);
      return file;
    });
    if (backup && (method === 'save' || (await confirmShared()))) {
      getSavedValue(
        await services.runner.runCommand(actor, recordBackup, backup),
      );
      notices.show(t('backup.finished', { name: backup.name }));
      closeScreen(navigation);
    }
  }

  return (
    <Page title={t('backup.title')}>
      <FormBody control={control}>
        <Text>{t('backup.intro')}</Text>
        <CheckboxField
          control={control}
          name="isProtected"
          label={t('backup.protect')}
          hint={t('backup.protectHint')}
        />
        {isProtected ? (
          <>
            <TextField
              control={control}
              name="passphrase"
              label={t('backup.passphrase')}
              isRequired
              {...SECRET_INPUT_PROPS}
            />
            <TextField
              control={control}
              name="repeatedPassphrase"
              label={t('backup.repeatPassphrase')}
              isRequired
              {...SECRET_INPUT_PROPS}
            />
          </>
        ) : (
          <Banner
            tone="amber"
            icon="lock-open-variant-outline"
            message={t('backup.unprotected')}
          />
        )}
        {job.percent === null && (
          <DeliveryButtons
            onDeliver={(method) =>
              handleSubmit(({ passphrase }) => backUp(method, passphrase))()
            }
          />
        )}
        <JobProgress job={job} label={t('backup.progress')} />
      </FormBody>
    </Page>
  );
}
