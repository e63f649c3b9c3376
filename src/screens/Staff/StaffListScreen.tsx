import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { SearchBar } from '../../components/SearchBar';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { saveStaff } from '../../services/staff/commands';
import { listStaff } from '../../services/staff/queries';
import { StaffListRow } from './StaffListRow';

export function StaffListScreen({
  navigation,
}: ScreenProps<'StaffList'>): ReactElement {
  const [search, setSearch] = useState('');
  const staffList = usePagedQuery(listStaff, { search });
  return (
    <Page title={t('staff.title')}>
      <PagedList
        state={staffList}
        header={
          <SearchBar
            label={t('staff.search')}
            placeholder={t('staff.searchHint')}
            value={search}
            onChange={setSearch}
          >
            <AddButton
              command={saveStaff}
              accessibleName={t('staff.add')}
              onPress={() => navigation.navigate('StaffForm', {})}
            />
          </SearchBar>
        }
        empty={<EmptyListPrompt list="staff" isFiltered={search !== ''} />}
        renderRow={(staff) => (
          <StaffListRow
            staff={staff}
            onPress={() => navigation.navigate('StaffDetail', { id: staff.id })}
          />
        )}
      />
    </Page>
  );
}
