import type { ReactElement } from 'react';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { renameReserve } from '../../services/reserve/commands';

export function ReserveNameFormScreen({
  route,
}: ScreenProps<'ReserveNameForm'>): ReactElement {
  const form = useCommandForm(renameReserve, { name: route.params.name });
  return (
    <FormPage
      form={form}
      title={t('settings.rename')}
      saveLabel={t('settings.saveName')}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('setup.reserveName')}
        isRequired
        autoCapitalize="words"
      />
    </FormPage>
  );
}
