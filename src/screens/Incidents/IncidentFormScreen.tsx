import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormPage } from '../../components/form/FormPage';
import { LocationField } from '../../components/form/LocationField';
import { PhotoField } from '../../components/form/PhotoField';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { listStatusOptions } from '../../components/statusOptions';
import { useCommandForm } from '../../hooks/useAppForm';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { MAX_INCIDENT_PHOTOS } from '../../rules/incidents';
import { saveIncident } from '../../services/incidents/commands';
import { findIncident } from '../../services/incidents/queries';
import { ELEPHANT_OPTIONS, FENCE_OPTIONS } from '../../services/optionSources';
import {
  type Incident,
  INCIDENT_TYPES,
  SEVERITIES,
} from '../../types/incidents';
import { createId } from '../../utils/ids';

function IncidentForm({
  incident,
  elephantId = null,
}: {
  incident: Incident | null;
  elephantId?: string | null;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const form = useCommandForm(
    saveIncident,
    incident ?? {
      id: createId(),
      type: null,
      severity: 'medium',
      occurredAt: now,
      location: '',
      elephantId,
      fenceId: null,
      description: '',
      photoUris: [],
    },
    ({ id }) =>
      incident ? navigation.goBack() : navigation.replace('Incident', { id }),
  );
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={incident ? t('incidents.edit') : t('incidents.new')}
      saveLabel={t('incidents.save')}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('common.type')}
        isRequired
        options={listStatusOptions('incidentType', INCIDENT_TYPES)}
        columnCount={3}
      />
      <ChoiceField
        control={control}
        name="severity"
        label={t('incidents.severity')}
        options={listStatusOptions('severity', SEVERITIES)}
        columnCount={4}
      />
      <LocationField
        control={control}
        name="location"
        label={t('common.location')}
      />
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        multiline
      />
      <PhotoField
        control={control}
        name="photoUris"
        label={t('photos.photos')}
        maxCount={MAX_INCIDENT_PHOTOS}
      />
      <DateTimeField
        control={control}
        name="occurredAt"
        label={t('common.dateTime')}
      />
      <RecordField
        control={control}
        name="elephantId"
        label={t('elephants.elephant')}
        source={ELEPHANT_OPTIONS}
      />
      <RecordField
        control={control}
        name="fenceId"
        label={t('fences.section')}
        source={FENCE_OPTIONS}
      />
    </FormPage>
  );
}

export function IncidentFormScreen({
  route: { params },
}: ScreenProps<'IncidentForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findIncident} id={params.id}>
      {(incident) => (
        <IncidentForm incident={incident} elephantId={params.elephantId} />
      )}
    </OptionalRecordLoader>
  );
}
