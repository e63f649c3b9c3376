import type { ReactElement } from 'react';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { toStaffValues } from '../../rules/staff';
import { saveStaff } from '../../services/staff/commands';
import { findStaff } from '../../services/staff/queries';
import { ROLES, type Staff } from '../../types/staff';

function StaffForm({ staff }: { staff: Staff | null }): ReactElement {
  const form = useCommandForm(saveStaff, toStaffValues(staff));
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={staff ? t('staff.edit') : t('staff.new')}
      saveLabel={t('staff.save')}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        isRequired
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="role"
        label={t('staff.role')}
        options={listEnumOptions('role', ROLES)}
      />
      <TextField
        control={control}
        name="callSign"
        label={t('staff.callSign')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <CheckboxField
        control={control}
        name="active"
        label={t('common.active')}
        hint={t('staff.activeHint')}
      />
    </FormPage>
  );
}

export function StaffFormScreen({
  route,
}: ScreenProps<'StaffForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findStaff} id={route.params.id}>
      {(staff) => <StaffForm staff={staff} />}
    </OptionalRecordLoader>
  );
}
