import type { ReactElement } from 'react';
import { FormPage } from '../../components/form/FormPage';
import { NewPinFields } from '../../components/form/NewPinFields';
import { Text } from '../../components/Text';
import { useCommandForm } from '../../hooks/useAppForm';
import { closeScreen } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { changePin } from '../../services/reserve/commands';

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const { notices } = useAppStores();
  const form = useCommandForm(changePin, { pin: '', repeatedPin: '' }, () => {
    notices.show(t('pin.changed'));
    closeScreen(navigation);
  });
  return (
    <FormPage
      form={form}
      title={t('pin.change')}
      saveLabel={t('pin.save')}
      isSecret
    >
      <NewPinFields control={form.control} label={t('pin.newPin')} />
      <Text isMuted>{t('pin.changeHint')}</Text>
    </FormPage>
  );
}
