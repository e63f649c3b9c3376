import { memo } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAppearance } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { parseDueAt } from '../../rules/occurrences';
import { isPinRequired } from '../../rules/permissions';
import { markAlertsRead } from '../../services/alerts/commands';
import type { IconName } from '../../theme/statusStyles';
import type { Alert, AlertKind } from '../../types/alerts';
import type { Instant } from '../../types/common';
import type { Destination } from '../../types/routes';
import { joinDetails } from '../../utils/text';

const ALERT_TARGETS: Record<
  AlertKind,
  { icon: IconName; getDestination(id: string): Destination }
> = {
  incident: {
    icon: 'alert-outline',
    getDestination: (id) => ['Incident', { id }],
  },
  fence: { icon: 'fence', getDestination: toFence },
  low_voltage: { icon: 'flash-alert-outline', getDestination: toFence },
  overdue_inspection: {
    icon: 'calendar-alert-outline',
    getDestination: toFence,
  },
  low_stock: { icon: 'package-variant-closed', getDestination: toItem },
  expiry: { icon: 'timer-sand', getDestination: toItem },
  overdue_feeding: {
    icon: 'barley',
    getDestination: (id) => ['Occurrence', { id, kind: 'feeding' }],
  },
  overdue_dose: {
    icon: 'pill',
    getDestination: (id) => ['Occurrence', { id, kind: 'dose' }],
  },
  overdue_task: {
    icon: 'clipboard-alert-outline',
    getDestination: (id) => ['Task', { id }],
  },
  critical_health: { icon: 'heart-pulse', getDestination: toHealthTab },
  weight_loss: { icon: 'scale', getDestination: toHealthTab },
  low_intake: {
    icon: 'baby-bottle-outline',
    getDestination: (id) => ['ElephantProfile', { id, tab: 'feeding' }],
  },
};

const URGENT_PRIORITY = 3;

function toFence(id: string): Destination {
  return ['Fence', { id }];
}

function toItem(id: string): Destination {
  return ['Item', { id }];
}

function toHealthTab(id: string): Destination {
  return ['ElephantProfile', { id, tab: 'health' }];
}

/**
 * An overdue feeding or dose is dated by when it was due, which its id holds.
 */
function getEventTime({ kind, refId, createdAt }: Alert): Instant {
  return kind === 'overdue_feeding' || kind === 'overdue_dose'
    ? parseDueAt(refId)
    : createdAt;
}

interface Props {
  alert: Alert;
  /** Above 1, the row stands for the alert's whole group. */
  count?: number;
  isUnread: boolean;
}

export const AlertListRow = memo(function Row({
  alert,
  count = 1,
  isUnread,
}: Props): ReactElement {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const actor = useActor();
  const now = useNow();
  const { id, groupId, kind, subject } = alert;
  const { icon, getDestination } = ALERT_TARGETS[kind];
  const MarkReadButton = useAppearance().isCompact ? Button : IconButton;
  const isGroup = count > 1;
  const title = isGroup ? t(`alerts.groups.${kind}`, { count }) : alert.message;

  async function openAlert(): Promise<void> {
    if (isGroup) {
      navigation.navigate('AlertGroup', { groupId });
      return;
    }
    navigation.navigate(...getDestination(alert.refId));
    // A locked manager can look without being asked for the PIN.
    if (isUnread && !isPinRequired(actor, markAlertsRead.access)) {
      await commands.run(markAlertsRead, { id });
    }
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={joinDetails(
        isGroup ? t('alerts.andOthers', { subject }) : subject,
        formatDateTime(getEventTime(alert), now),
      )}
      action={
        isUnread && (
          <MarkReadButton
            icon="check"
            label={t('alerts.markReadLabel')}
            accessibleName={t('alerts.markRead', { title })}
            onPress={() =>
              commands.run(markAlertsRead, isGroup ? { groupId } : { id })
            }
          />
        )
      }
      onPress={openAlert}
    >
      {isUnread &&
        (alert.priority >= URGENT_PRIORITY ? (
          <Chip
            tone="red"
            icon="bell-ring-outline"
            label={t('alerts.urgent')}
          />
        ) : (
          <Chip tone="amber" icon="bell-outline" label={t('alerts.unread')} />
        ))}
    </ListRow>
  );
});
