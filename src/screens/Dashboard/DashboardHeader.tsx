import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Inline, layoutStyles, Stack } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { Avatar } from '../../components/page/Avatar';
import { TitlePlate } from '../../components/page/TitlePlate';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppearance } from '../../hooks/useAppearance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { SPACE } from '../../theme/metrics';

export function DashboardHeader({
  reserveName,
}: {
  reserveName: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { isCompact } = useAppearance();
  const today = dayjs(useNow());
  return (
    <Stack gap="sm">
      <Inline gap="xs">
        <Inline gap="xs" style={styles.date}>
          <IconButton
            icon="help-circle-outline"
            accessibleName={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <View style={layoutStyles.fill}>
            <Text variant="detail" isBold>
              {today.format('dddd')}
            </Text>
            <Text variant="detail" isMuted>
              {today.format('D MMMM')}
            </Text>
          </View>
        </Inline>
        {!isCompact && <Logo size={68} />}
        <Inline gap="xs" style={!isCompact && styles.account}>
          <IconButton
            icon="cog-outline"
            accessibleName={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <Avatar />
        </Inline>
      </Inline>
      <Touchable
        aria-label={t('search.open', { reserveName })}
        onPress={() => navigation.navigate('Search')}
      >
        <TitlePlate title={reserveName} icon="magnify" />
      </Touchable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, marginLeft: -SPACE.sm },
  account: { flex: 1, justifyContent: 'flex-end', marginLeft: -SPACE.sm },
});
