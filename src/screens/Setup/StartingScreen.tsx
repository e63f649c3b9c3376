import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { layoutStyles, Stack } from '../../components/layout';
import { Logo } from '../../components/Logo';
import { PageFrame } from '../../components/page/PageFrame';
import { usePalette } from '../../hooks/useAppearance';
import { t } from '../../i18n';

export function StartingScreen(): ReactElement {
  const palette = usePalette();
  return (
    <PageFrame>
      <Stack gap="xl" style={[layoutStyles.fill, layoutStyles.center]}>
        <Logo size={104} />
        <ActivityIndicator
          aria-label={t('setup.opening')}
          color={palette.ink}
          size="large"
        />
      </Stack>
    </PageFrame>
  );
}
