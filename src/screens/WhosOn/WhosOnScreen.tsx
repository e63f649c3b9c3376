import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { SearchBar } from '../../components/SearchBar';
import { closeScreen } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActor, useAppStores } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { listStaff } from '../../services/staff/queries';
import { BUILT_IN_MANAGER_ID, type Staff } from '../../types/staff';
import { StaffListRow } from '../Staff/StaffListRow';

export function WhosOnScreen({
  navigation,
}: ScreenProps<'WhosOn'>): ReactElement {
  const { session, dialogs, notices } = useAppStores();
  const actor = useActor();
  const [search, setSearch] = useState('');
  const staffList = usePagedQuery(listStaff, { isActive: true, search });
  const currentChip = (
    <Chip
      tone="green"
      icon="check-circle-outline"
      label={t('whosOn.current')}
    />
  );

  async function switchUser(staff: Staff | null): Promise<void> {
    if (staff?.role === 'ranger' || (await dialogs.askForPin())) {
      notices.dismiss();
      await session.switchUser(staff);
      // Another user gets a new navigation stack.
      if (session.actor.id === actor.id) {
        closeScreen(navigation);
      }
    }
  }

  return (
    <Page title={t('whosOn.title')}>
      <PagedList
        state={staffList}
        header={
          <>
            <ListRow
              icon="shield-key-outline"
              title={t('enums.role.manager')}
              subtitle={t('whosOn.needsPin')}
              badge={actor.id === BUILT_IN_MANAGER_ID && currentChip}
              onPress={() => switchUser(null)}
            />
            {actor.role === 'manager' && actor.pinState !== 'locked' && (
              <Button
                icon="lock-outline"
                label={t('whosOn.lock')}
                onPress={() => session.setUnlocked(false)}
              />
            )}
            <SearchBar
              label={t('staff.search')}
              placeholder={t('staff.searchHint')}
              value={search}
              onChange={setSearch}
            />
          </>
        }
        empty={<EmptyListPrompt list="staff" isFiltered={search !== ''} />}
        renderRow={(staff) => (
          <StaffListRow
            staff={staff}
            badge={staff.id === actor.id && currentChip}
            onPress={() => switchUser(staff)}
          />
        )}
      />
    </Page>
  );
}
