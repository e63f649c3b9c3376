import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CommandButton } from '../../components/CommandButton';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActor, useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { isRoleAllowed } from '../../rules/permissions';
import { changePin, renameReserve } from '../../services/reserve/commands';
import { getReserveInfo } from '../../services/reserve/queries';
import { COLOR_SCHEMES, TEXT_SIZES } from '../../stores/PreferenceStore';
import { DataSettings } from './DataSettings';
import { RecoveryCodeButton } from './RecoveryCodeButton';

const DisplaySettings = observer(function Display() {
  const { preferences } = useAppStores();
  const { colorScheme, textSize } = preferences.values;
  return (
    <Card title={t('settings.display')}>
      <FieldFrame label={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={listEnumOptions('colorScheme', COLOR_SCHEMES)}
          value={colorScheme}
          onChange={(value) => preferences.update({ colorScheme: value })}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.textSize')}>
        <Segments
          label={t('settings.textSize')}
          options={listEnumOptions('textSize', TEXT_SIZES)}
          value={textSize}
          onChange={(value) => preferences.update({ textSize: value })}
        />
      </FieldFrame>
    </Card>
  );
});

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { data: reserve } = useLiveQuery(getReserveInfo);
  const isManager = isRoleAllowed(useActor(), changePin.access);
  return (
    <Page title={t('settings.title')}>
      <ScrollBody>
        <DisplaySettings />
        {!isManager && <Text isMuted>{t('settings.managerOnly')}</Text>}
        {isManager && reserve && (
          <>
            <DataSettings reserve={reserve} />
            <Card title={reserve.name}>
              <Button
                icon="form-textbox-password"
                label={t('pin.change')}
                onPress={() => navigation.navigate('ChangePin')}
              />
              <RecoveryCodeButton isReplacement={reserve.hasRecoveryCode} />
              <CommandButton
                command={renameReserve}
                icon="pencil-outline"
                label={t('settings.rename')}
                onPress={() =>
                  navigation.navigate('ReserveNameForm', { name: reserve.name })
                }
              />
            </Card>
          </>
        )}
      </ScrollBody>
    </Page>
  );
}
