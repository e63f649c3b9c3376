import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { defineThemedStyles, useAppearance } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { type HubEntry, HUBS } from '../../modules/hubs';
import { RADIUS } from '../../theme/metrics';
import type { Destination } from '../../types/routes';

const BUTTONS: Omit<HubEntry, 'hint'>[] = [
  ...(['care', 'patrol', 'team'] as const).map((hub) => ({
    ...HUBS[hub],
    destination: ['Hub', { hub }] satisfies Destination,
  })),
  {
    icon: 'chart-box-outline',
    title: t('reports.title'),
    destination: ['Reports'],
  },
];

export function HubButtons(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isCompact } = useAppearance();
  return (
    <Inline isWrapping>
      {BUTTONS.map(({ icon, title, destination }) => (
        <Touchable
          key={title}
          onPress={() => navigation.navigate(...destination)}
          style={[styles.button, isCompact && styles.half]}
        >
          <Icon name={icon} size={28} />
          <Text variant="detail" isSlab>
            {title}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = defineThemedStyles((palette) => ({
  button: {
    alignItems: 'center',
    backgroundColor: palette.surface,
    borderColor: palette.hairline,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    flexBasis: '20%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 68,
  },
  half: { flexBasis: '45%' },
}));
