import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { isRoleAllowed } from '../../rules/permissions';
import { isBackupDue } from '../../rules/reserve';
import {
  createRecoveryCode,
  recordBackup,
} from '../../services/reserve/commands';
import type { DashboardCounts } from '../../types/dashboard';
import { RecoveryCodeButton } from '../Settings/RecoveryCodeButton';

interface Props {
  counts: DashboardCounts;
}

export function BackupReminder({ counts }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const actor = useActor();
  const now = useNow();
  if (!isRoleAllowed(actor, recordBackup.access) || !isBackupDue(counts, now)) {
    return null;
  }
  return (
    <Banner
      tone="amber"
      icon="content-save-alert-outline"
      message={t('backup.reminder')}
    >
      <Button
        label={t('backup.title')}
        onPress={() => navigation.navigate('Backup')}
      />
    </Banner>
  );
}

export function RecoveryCodeOffer({ counts }: Props): ReactElement | null {
  const actor = useActor();
  if (
    !isRoleAllowed(actor, createRecoveryCode.access) ||
    counts.hasRecoveryCode
  ) {
    return null;
  }
  return (
    <Banner tone="blue" icon="key-outline" message={t('pin.codeOffer')}>
      <RecoveryCodeButton />
    </Banner>
  );
}
