import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PageFrame } from '../../components/page/PageFrame';
import { ScrollBody } from '../../components/page/ScrollBody';
import { SetupHeader } from '../../components/page/SetupHeader';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';

export function RecoveryScreen({
  navigation,
}: ScreenProps<'Recovery'>): ReactElement {
  const { lifecycle } = useAppStores();
  return (
    <PageFrame>
      <ScrollBody>
        <SetupHeader
          title={t('setup.recoveryTitle')}
          message={t('setup.recoveryIntro')}
        />
        <Banner
          tone="amber"
          icon="alert-circle-outline"
          message={lifecycle.startupError}
        />
        <Button
          variant="primary"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => lifecycle.start()}
        />
        <Button
          icon="backup-restore"
          label={t('setup.setAside')}
          onPress={() => navigation.navigate('Restore')}
        />
      </ScrollBody>
    </PageFrame>
  );
}
