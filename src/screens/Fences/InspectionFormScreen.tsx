import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { RecordActions } from '../../components/RecordActions';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useRecord } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  deleteInspection,
  saveInspection,
} from '../../services/fences/commands';
import { findFence, findInspection } from '../../services/fences/queries';
import type { FenceInspection } from '../../types/fences';
import {
  FENCE_STATUS_OPTIONS,
  FollowUpFields,
  toInspectionValues,
  VoltageField,
} from './inspectionFields';

function InspectionForm({
  fenceId,
  inspection,
}: {
  fenceId: string;
  inspection: FenceInspection | null;
}): ReactElement {
  const { data: fence } = useRecord(findFence, fenceId);
  const form = useCommandForm(
    saveInspection,
    toInspectionValues(fenceId, inspection),
  );
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t('fences.inspection')}
      saveLabel={t('fences.saveInspection')}
    >
      <ChoiceField
        control={control}
        name="status"
        label={t('common.status')}
        hint={fence?.name}
        options={FENCE_STATUS_OPTIONS}
        columnCount={2}
      />
      <VoltageField control={control} />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        multiline
      />
      {inspection ? (
        <RecordActions
          id={inspection.id}
          deleteCommand={deleteInspection}
          onDeleted={form.markSaved}
        />
      ) : (
        <FollowUpFields control={control} />
      )}
    </FormPage>
  );
}

export function InspectionFormScreen({
  route: { params },
}: ScreenProps<'InspectionForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findInspection} id={params.id}>
      {(inspection) => (
        <InspectionForm fenceId={params.fenceId} inspection={inspection} />
      )}
    </OptionalRecordLoader>
  );
}
