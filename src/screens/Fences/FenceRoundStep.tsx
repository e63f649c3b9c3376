import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { KeyGrid } from '../../components/KeyGrid';
import { useCommandForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTapDebounce } from '../../hooks/useTapDebounce';
import { t } from '../../i18n';
import { saveInspection } from '../../services/fences/commands';
import type { FenceSegment, FenceStatus } from '../../types/fences';
import {
  FENCE_STATUS_OPTIONS,
  FollowUpFields,
  toInspectionValues,
  VoltageField,
} from './inspectionFields';

interface Props {
  section: FenceSegment;
  onSaved(): void;
}

/**
 * OK saves at once. Any other status first offers a note and the follow-ups.
 */
export function FenceRoundStep({ section, onSaved }: Props): ReactElement {
  const form = useCommandForm(
    saveInspection,
    toInspectionValues(section.id, null),
    onSaved,
  );
  const { control, setValue, submit } = form;
  const status = useWatch({ control, name: 'status' });
  const acceptsTaps = useTapDebounce(section.id);
  useDiscardGuard(form);

  async function selectStatus(nextStatus: FenceStatus): Promise<void> {
    setValue('status', nextStatus, { shouldDirty: true });
    if (nextStatus === 'ok') {
      await submit();
    }
  }

  return (
    <>
      <VoltageField control={control} />
      <KeyGrid
        label={t('common.status')}
        options={FENCE_STATUS_OPTIONS}
        columnCount={2}
        value={status === 'ok' ? undefined : status}
        isDisabled={!acceptsTaps}
        onChange={selectStatus}
      />
      {status !== 'ok' && (
        <>
          <FollowUpFields control={control} />
          <TextField control={control} name="note" label={t('common.note')} />
          <Button
            variant="primary"
            icon="check"
            label={t('fences.saveInspection')}
            onPress={submit}
          />
        </>
      )}
    </>
  );
}
