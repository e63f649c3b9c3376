import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DialogBody } from '../../components/dialog/DialogBody';
import { Text } from '../../components/Text';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { createRecoveryCode } from '../../services/reserve/commands';

export function RecoveryCodeButton({
  isReplacement,
}: {
  isReplacement?: boolean;
}): ReactElement {
  const { commands, dialogs } = useAppStores();

  async function showNewCode(): Promise<void> {
    const result = await commands.run(createRecoveryCode, {});
    if (result) {
      await dialogs.showContent(t('pin.recoveryCode'), (close) => (
        <DialogBody
          footer={
            <Button
              variant="primary"
              label={t('pin.codeWritten')}
              onPress={() => close(null)}
            />
          }
        >
          <Card>
            <Text variant="title" isSlab={false} isBold isCentered selectable>
              {result.value}
            </Text>
          </Card>
          <Text>{t('pin.codeAdvice')}</Text>
        </DialogBody>
      ));
    }
  }

  return (
    <Button
      icon="key-outline"
      label={isReplacement ? t('pin.replaceCode') : t('pin.makeCode')}
      onPress={showNewCode}
    />
  );
}
