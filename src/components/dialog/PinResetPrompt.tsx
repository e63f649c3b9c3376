import type { ReactElement } from 'react';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppStores } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePinGate } from '../../hooks/usePinGate';
import { t } from '../../i18n';
import { pinResetSchema } from '../../rules/reserve';
import { getReserveInfo } from '../../services/reserve/queries';
import { resetPinWithCode } from '../../services/reserve/resetPinWithCode';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { NewPinFields } from '../form/NewPinFields';
import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { DialogBody } from './DialogBody';

export function PinResetPrompt({ onReset }: { onReset(): void }): ReactElement {
  const { services, notices } = useAppStores();
  const { lockoutMessage, recordCheck } = usePinGate();
  const { data: reserve } = useLiveQuery(getReserveInfo);
  const { control, submit } = useAppForm(
    pinResetSchema,
    { recoveryCode: '', pin: '', repeatedPin: '' },
    async ({ recoveryCode, pin }) => {
      const check = await resetPinWithCode(services, recoveryCode, pin);
      recordCheck(check);
      if (check.status !== 'accepted') {
        return { recoveryCode: t('pin.wrongCode') };
      }
      notices.show(t('pin.wasReset'));
      return onReset();
    },
  );

  if (reserve?.hasRecoveryCode === false) {
    return (
      <DialogBody>
        <Text>{t('pin.noCode')}</Text>
      </DialogBody>
    );
  }
  return (
    <DialogBody>
      <TextField
        control={control}
        name="recoveryCode"
        label={t('pin.recoveryCode')}
        isRequired
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NewPinFields control={control} label={t('pin.newPin')} />
      {lockoutMessage !== null && (
        <Banner tone="red" icon="lock-alert-outline" message={lockoutMessage} />
      )}
      <Button
        variant="primary"
        label={t('pin.reset')}
        isDisabled={lockoutMessage !== null}
        onPress={submit}
      />
    </DialogBody>
  );
}
