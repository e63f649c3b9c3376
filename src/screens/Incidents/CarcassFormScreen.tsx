import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormPage } from '../../components/form/FormPage';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { RecordLoader } from '../../components/page/RecordLoader';
import { RecordActions } from '../../components/RecordActions';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { deleteCarcass, saveCarcass } from '../../services/incidents/commands';
import {
  findIncident,
  type IncidentDetail,
} from '../../services/incidents/queries';
import { ELEPHANT_OPTIONS } from '../../services/optionSources';
import { SEXES } from '../../types/elephants';
import {
  AGE_CLASSES,
  DEATH_TYPES,
  DECAY_STAGES,
  IVORY_STATUSES,
} from '../../types/incidents';
import { toLocalDate } from '../../utils/dates';

function CarcassForm({
  incident: { id, carcass, elephant, occurredAt, location },
}: {
  incident: IncidentDetail;
}): ReactElement {
  const form = useCommandForm(
    saveCarcass,
    carcass ?? {
      incidentId: id,
      elephantId: elephant?.id ?? null,
      foundOn: toLocalDate(occurredAt),
      location,
      sex: elephant?.sex ?? 'unknown',
      ageClass: 'unknown',
      decay: null,
      deathType: 'unknown',
      cause: '',
      ivory: 'unknown',
    },
  );
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t('carcasses.title')}
      saveLabel={t('medical.save')}
    >
      <RecordField
        control={control}
        name="elephantId"
        label={t('elephants.elephant')}
        hint={t('carcasses.elephantHint')}
        source={ELEPHANT_OPTIONS}
      />
      <DateField
        control={control}
        name="foundOn"
        label={t('carcasses.foundOn')}
        isRequired
      />
      <TextField
        control={control}
        name="location"
        label={t('common.location')}
      />
      <ChoiceField
        control={control}
        name="sex"
        label={t('elephants.sex')}
        options={listEnumOptions('sex', SEXES)}
      />
      <ChoiceField
        control={control}
        name="ageClass"
        label={t('carcasses.ageClass')}
        options={listEnumOptions('ageClass', AGE_CLASSES)}
        columnCount={4}
      />
      <ChoiceField
        control={control}
        name="decay"
        label={t('carcasses.decay')}
        isRequired
        options={listEnumOptions('decay', DECAY_STAGES)}
        columnCount={4}
      />
      <ChoiceField
        control={control}
        name="deathType"
        label={t('carcasses.deathType')}
        options={listEnumOptions('deathType', DEATH_TYPES)}
        columnCount={2}
      />
      <TextField
        control={control}
        name="cause"
        label={t('carcasses.cause')}
        placeholder={t('carcasses.causeHint')}
      />
      <ChoiceField
        control={control}
        name="ivory"
        label={t('carcasses.ivory')}
        options={listEnumOptions('ivory', IVORY_STATUSES)}
        columnCount={3}
      />
      {carcass && (
        <RecordActions
          id={carcass.id}
          deleteCommand={deleteCarcass}
          onDeleted={form.markSaved}
        />
      )}
    </FormPage>
  );
}

export function CarcassFormScreen({
  route,
}: ScreenProps<'CarcassForm'>): ReactElement {
  return (
    <RecordLoader query={findIncident} id={route.params.incidentId}>
      {(incident) => <CarcassForm incident={incident} />}
    </RecordLoader>
  );
}
