import type { ReactElement } from 'react';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { saveStaff } from '../../services/staff/commands';

export function NoStaffPrompt({
  isFiltered,
}: {
  isFiltered?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyListPrompt
      icon="account-multiple-outline"
      message={t('staff.empty')}
      isFiltered={isFiltered}
      addLabel={t('staff.new')}
      addCommand={saveStaff}
      importList="staff"
      onAdd={() => navigation.navigate('StaffForm', {})}
    />
  );
}
