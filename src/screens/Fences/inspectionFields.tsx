import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { CheckboxField } from '../../components/form/CheckboxField';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { listStatusOptions } from '../../components/statusOptions';
import { useActor } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import type { InspectionValues } from '../../rules/fences';
import { toNumberText } from '../../rules/fields';
import { isRoleAllowed } from '../../rules/permissions';
import { STAFF_OPTIONS } from '../../services/optionSources';
import { saveTask } from '../../services/tasks/commands';
import { FENCE_STATUSES, type FenceInspection } from '../../types/fences';
import { createId } from '../../utils/ids';

interface Props {
  control: Control<InspectionValues>;
}

export const FENCE_STATUS_OPTIONS = listStatusOptions(
  'fenceStatus',
  FENCE_STATUSES,
);

export function toInspectionValues(
  fenceId: string,
  inspection: FenceInspection | null,
): InspectionValues {
  return {
    id: inspection?.id ?? createId(),
    fenceId,
    status: inspection?.status ?? 'ok',
    voltageKv: toNumberText(inspection?.voltageKv),
    note: inspection?.note ?? '',
    createsIncident: false,
    repairAssigneeId: null,
  };
}

export function VoltageField({ control }: Props): ReactElement {
  return (
    <TextField
      control={control}
      name="voltageKv"
      label={t('fences.voltage')}
      hint={t('fences.voltageHint')}
      inputMode="decimal"
      suffix={t('units.kv')}
    />
  );
}

/**
 * The incident and the repair task that a fault can create in the same entry.
 */
export function FollowUpFields({ control }: Props): ReactElement {
  const status = useWatch({ control, name: 'status' });
  const canAssign = isRoleAllowed(useActor(), saveTask.access);
  return (
    <>
      {status === 'breached' && (
        <CheckboxField
          control={control}
          name="createsIncident"
          label={t('fences.createIncident')}
        />
      )}
      {status !== 'ok' && canAssign && (
        <RecordField
          control={control}
          name="repairAssigneeId"
          label={t('fences.repairAssignee')}
          source={STAFF_OPTIONS}
        />
      )}
    </>
  );
}
