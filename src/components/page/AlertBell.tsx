import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  defineThemedStyles,
  useAppearance,
  usePalette,
} from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatTimeOrDate } from '../../i18n/format';
import { findAlertSummary } from '../../services/alerts/queries';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Icon } from '../Icon';
import { layoutStyles } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_BADGE_COUNT = 99;

/** The unread count, with the gravest unread alert beside it. */
export function AlertBell(): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { isCompact } = useAppearance();
  const navigation = useAppNavigation();
  const { data: alert, error } = useLiveQuery(findAlertSummary);
  const today = useToday();
  const count = alert?.unreadCount ?? 0;
  const badge = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
  const detail = alert
    ? [alert.subject, formatTimeOrDate(alert.createdAt, today)]
        .filter(Boolean)
        .join(', ')
    : '';
  return (
    <Touchable
      aria-label={
        alert
          ? t('alerts.bell', { badge, message: alert.message, detail })
          : t('alerts.bellWithoutUnread')
      }
      onPress={() => navigation.navigate('Alerts', undefined, { pop: true })}
      style={styles.bell}
    >
      <View style={styles.icon}>
        <Icon name={error ? 'bell-alert-outline' : 'bell-outline'} size={30} />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="caption" isBold color={palette.onAction}>
              {badge}
            </Text>
          </View>
        )}
      </View>
      {!isCompact && (
        <View style={layoutStyles.fill}>
          {alert === null && (
            <Text variant="detail" isMuted>
              {t('alerts.noneUnread')}
            </Text>
          )}
          {alert && (
            <Text variant="detail" isBold numberOfLines={1}>
              {alert.message}
            </Text>
          )}
          {alert && (
            <Text variant="detail" isMuted numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  bell: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACE.sm },
  icon: { alignItems: 'flex-start', flexDirection: 'row' },
  badge: {
    alignItems: 'center',
    backgroundColor: palette.action,
    borderRadius: RADIUS.round,
    marginLeft: -SPACE.md,
    marginTop: -SPACE.sm,
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
  },
}));
