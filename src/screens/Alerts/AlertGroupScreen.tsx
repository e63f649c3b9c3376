import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { markAlertsRead } from '../../services/alerts/commands';
import { listAlertsInGroup } from '../../services/alerts/queries';
import { AlertListRow } from './AlertListRow';

export function AlertGroupScreen({
  route,
}: ScreenProps<'AlertGroup'>): ReactElement {
  const { groupId } = route.params;
  const { commands } = useAppStores();
  const alerts = usePagedQuery(listAlertsInGroup, groupId);
  return (
    <Page title={t('alerts.title')}>
      <PagedList
        state={alerts}
        header={
          <Button
            icon="check-all"
            label={t('alerts.markGroupRead')}
            onPress={() => commands.run(markAlertsRead, { groupId })}
          />
        }
        empty={
          <EmptyPrompt icon="bell-check-outline" message={t('alerts.empty')} />
        }
        renderRow={(alert) => (
          <AlertListRow alert={alert} isUnread={!alert.read} />
        )}
      />
    </Page>
  );
}
