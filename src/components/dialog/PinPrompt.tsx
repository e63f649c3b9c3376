import { type ReactElement, useState } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { usePinGate } from '../../hooks/usePinGate';
import { t } from '../../i18n';
import { MIN_PIN_LENGTH } from '../../rules/reserve';
import { describeError } from '../../services/describeError';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { PinInput } from '../PinInput';
import { Text } from '../Text';
import { DialogBody } from './DialogBody';
import { PinResetPrompt } from './PinResetPrompt';

export function PinPrompt({
  onAccepted,
}: {
  onAccepted(): void;
}): ReactElement {
  const { pinGate } = useAppStores().services;
  const { lockoutMessage, recordCheck } = usePinGate();
  const [pin, setPin] = useState('');
  const [wrongMessage, setWrongMessage] = useState<string | null>(null);
  const [isResetting, setIsResetting] = useState(false);
  const canSubmit = lockoutMessage === null && pin.length >= MIN_PIN_LENGTH;
  const message = lockoutMessage ?? wrongMessage;

  async function submitPin(): Promise<void> {
    setPin('');
    // An error dialog would wait behind this one.
    await checkPin().catch((error: unknown) =>
      setWrongMessage(describeError(error)),
    );
  }

  async function checkPin(): Promise<void> {
    const check = await pinGate.checkPin(pin);
    recordCheck(check);
    setWrongMessage(
      check.status === 'wrong'
        ? t('pin.wrong', { count: check.remainingAttempts })
        : null,
    );
    if (check.status === 'accepted') {
      onAccepted();
    }
  }

  if (isResetting) {
    return <PinResetPrompt onReset={onAccepted} />;
  }
  return (
    <DialogBody>
      <Text>{t('pin.prompt')}</Text>
      <PinInput
        label={t('pin.label')}
        value={pin}
        autoFocus
        isDisabled={lockoutMessage !== null}
        onChange={setPin}
        onSubmit={() => canSubmit && submitPin()}
      />
      {message !== null && (
        <Banner tone="red" icon="lock-alert-outline" message={message} />
      )}
      <Button
        variant="primary"
        icon="lock-open-variant-outline"
        label={t('pin.unlock')}
        isDisabled={!canSubmit}
        onPress={submitPin}
      />
      <Button label={t('pin.forgot')} onPress={() => setIsResetting(true)} />
    </DialogBody>
  );
}
