import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/form/FormBody';
import { NewPinFields } from '../../components/form/NewPinFields';
import { TextField } from '../../components/form/TextField';
import { PageFrame } from '../../components/page/PageFrame';
import { SetupHeader } from '../../components/page/SetupHeader';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { createReserve } from '../../services/reserve/commands';

export function FirstRunScreen({
  navigation,
}: ScreenProps<'FirstRun'>): ReactElement {
  const { lifecycle } = useAppStores();
  const { control, submit } = useCommandForm(
    createReserve,
    { name: '', pin: '', repeatedPin: '' },
    () => lifecycle.finishSetup(),
  );
  return (
    <PageFrame
      footer={
        <Button
          variant="primary"
          icon="check"
          label={t('setup.create')}
          onPress={submit}
        />
      }
    >
      <FormBody control={control}>
        <SetupHeader title={t('setup.welcome')} message={t('setup.intro')} />
        <TextField
          control={control}
          name="name"
          label={t('setup.reserveName')}
          isRequired
          autoCapitalize="words"
        />
        <NewPinFields control={control} label={t('pin.title')} />
        <Button
          icon="backup-restore"
          label={t('restore.fromBackup')}
          onPress={() => navigation.navigate('Restore')}
        />
      </FormBody>
    </PageFrame>
  );
}
