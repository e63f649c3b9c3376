import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineThemedStyles } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { SPACE } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Inline, layoutStyles } from '../layout';
import { Avatar } from './Avatar';
import { TitlePlate } from './TitlePlate';

export const PageHeader = memo(function Header({
  title,
}: {
  title: string;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { lifecycle } = useAppStores();
  return (
    <Inline style={styles.header}>
      <IconButton
        icon="arrow-left"
        accessibleName={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={layoutStyles.fill}>
        <TitlePlate title={title} />
      </View>
      {lifecycle.phase === 'ready' && <Avatar />}
    </Inline>
  );
});

const useStyles = defineThemedStyles((palette) => ({
  header: {
    borderBottomColor: palette.hairline,
    borderBottomWidth: 1,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
}));
