import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/form/FormBody';
import { NewPinFields } from '../../components/form/NewPinFields';
import { PageFrame } from '../../components/page/PageFrame';
import { SetupHeader } from '../../components/page/SetupHeader';
import { useCommandForm } from '../../hooks/useAppForm';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { setInitialPin } from '../../services/reserve/commands';

export function PinSetupScreen(): ReactElement {
  const { lifecycle } = useAppStores();
  const { control, submit } = useCommandForm(
    setInitialPin,
    { pin: '', repeatedPin: '' },
    () => lifecycle.finishSetup(),
  );
  return (
    <PageFrame
      footer={
        <Button
          variant="primary"
          icon="check"
          label={t('pin.save')}
          onPress={submit}
        />
      }
    >
      <FormBody control={control}>
        <SetupHeader
          title={t('setup.pinTitle')}
          message={t('setup.pinIntro')}
        />
        <NewPinFields control={control} label={t('pin.title')} />
      </FormBody>
    </PageFrame>
  );
}
