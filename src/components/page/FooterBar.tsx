import { useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { defineThemedStyles, usePalette } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Icon } from '../Icon';
import { Inline } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AlertBell } from './AlertBell';

export const FooterBar = memo(function FooterKeys() {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useAppNavigation();
  const isHome = useRoute().name === 'Dashboard';
  return (
    <Inline>
      <AlertBell />
      <Touchable
        onPress={() => navigation.popTo('Dashboard')}
        style={[styles.key, isHome && styles.current]}
      >
        <Icon name="home-outline" />
        <Text variant="detail" isBold>
          {t('common.home')}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('incidents.report')}
        onPress={() => navigation.push('IncidentForm', {})}
        style={[styles.key, styles.emergency]}
      >
        <Icon name="alert-plus-outline" color={palette.onDanger} />
        <Text variant="detail" isBold color={palette.onDanger}>
          {t('incidents.incident')}
        </Text>
      </Touchable>
    </Inline>
  );
});

const useStyles = defineThemedStyles((palette) => ({
  key: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    justifyContent: 'center',
    minHeight: 56,
    minWidth: 72,
    paddingHorizontal: SPACE.sm,
  },
  current: { backgroundColor: palette.band, borderColor: palette.bandEdge },
  emergency: { backgroundColor: palette.danger, borderColor: palette.danger },
}));
