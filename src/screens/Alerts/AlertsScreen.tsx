import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { useAppStores } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { markAlertsRead } from '../../services/alerts/commands';
import { listAlertGroups } from '../../services/alerts/queries';
import { AlertListRow } from './AlertListRow';

export function AlertsScreen(): ReactElement {
  const { commands } = useAppStores();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const groups = usePagedQuery(listAlertGroups, isUnreadOnly);
  return (
    <Page title={t('alerts.title')}>
      <PagedList
        state={groups}
        header={
          <Inline isWrapping>
            <Pill
              role="checkbox"
              label={t('alerts.unreadOnly')}
              isSelected={isUnreadOnly}
              onPress={() => setIsUnreadOnly(!isUnreadOnly)}
            />
            <Button
              icon="check-all"
              label={t('alerts.markAllRead')}
              style={layoutStyles.grow}
              onPress={() => commands.run(markAlertsRead, {})}
            />
          </Inline>
        }
        empty={
          <EmptyPrompt
            icon="bell-check-outline"
            message={isUnreadOnly ? t('alerts.noneUnread') : t('alerts.empty')}
          />
        }
        renderRow={(group) => (
          <AlertListRow
            alert={group}
            count={group.groupSize}
            isUnread={group.hasUnread === 1}
          />
        )}
      />
    </Page>
  );
}
