import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DialogBody } from '../../components/dialog/DialogBody';
import { TextField } from '../../components/form/TextField';
import { useField } from '../../components/form/useField';
import { Stack } from '../../components/layout';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import type { ElephantValues } from '../../rules/elephants';
import { formatSeekCode, parseSeekCode } from '../../rules/seek';
import { MarksPicker } from './MarksPicker';

function MarksPrompt({
  code,
  onDone,
}: {
  code: string;
  onDone(code: string): void;
}): ReactElement {
  const [marks, setMarks] = useState(parseSeekCode(code).marks ?? {});
  return (
    <DialogBody
      footer={
        <Button
          variant="primary"
          icon="check"
          label={t('identify.useMarks')}
          onPress={() => onDone(formatSeekCode(marks))}
        />
      }
    >
      <MarksPicker marks={marks} onChange={setMarks} />
    </DialogBody>
  );
}

/** A SEEK code that can be typed, or built on the drawing. */
export function SeekCodeField({
  control,
}: {
  control: Control<ElephantValues>;
}): ReactElement {
  const { dialogs } = useAppStores();
  const label = t('identify.code');
  const { value, setValue } = useField<ElephantValues, string>({
    control,
    name: 'seekCode',
    label,
  });

  async function pickMarks(): Promise<void> {
    const code = await dialogs.showContent<string>(
      t('identify.pickMarks'),
      (close) => <MarksPrompt code={value} onDone={close} />,
    );
    setValue(code ?? value);
  }

  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="seekCode"
        label={label}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        icon="gesture-tap"
        label={t('identify.pickMarks')}
        onPress={pickMarks}
      />
    </Stack>
  );
}
