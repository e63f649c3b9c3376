import type { ComponentType, ReactElement } from 'react';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { findElephant } from '../../services/elephants/queries';
import { PROFILE_TABS, type ProfileTab } from '../../types/routes';
import { FeedingTab } from './FeedingTab';
import { HealthTab } from './HealthTab';
import { IncidentsTab } from './IncidentsTab';
import { OverviewTab } from './OverviewTab';
import { ProfileSummary, type ProfileTabProps } from './ProfileSummary';

const TAB_CONTENTS: Record<ProfileTab, ComponentType<ProfileTabProps>> = {
  overview: OverviewTab,
  health: HealthTab,
  feeding: FeedingTab,
  incidents: IncidentsTab,
};

const TAB_OPTIONS = PROFILE_TABS.map((tab) => ({
  value: tab,
  label: t(`elephants.tabs.${tab}`),
}));

export function ElephantProfileScreen({
  route,
  navigation,
}: ScreenProps<'ElephantProfile'>): ReactElement {
  const { id, tab = 'overview' } = route.params;
  const TabContent = TAB_CONTENTS[tab];
  return (
    <RecordLoader query={findElephant} id={id}>
      {(elephant) => (
        <Page title={elephant.name}>
          <TabContent
            elephant={elephant}
            header={
              <>
                <ProfileSummary elephant={elephant} />
                <Segments
                  role="tab"
                  label={elephant.name}
                  options={TAB_OPTIONS}
                  value={tab}
                  onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
                />
              </>
            }
          />
        </Page>
      )}
    </RecordLoader>
  );
}
