import type { ReactElement } from 'react';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormPage } from '../../components/form/FormPage';
import { LocationField } from '../../components/form/LocationField';
import { MultiRecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { RecordLoader } from '../../components/page/RecordLoader';
import { RecordActions } from '../../components/RecordActions';
import { useCommandForm } from '../../hooks/useAppForm';
import { closeScreen } from '../../hooks/useAppNavigation';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listHerdMemberIds } from '../../services/elephants/queries';
import { createElephantOptions } from '../../services/optionSources';
import {
  deleteSighting,
  saveSighting,
} from '../../services/sightings/commands';
import { findSighting } from '../../services/sightings/queries';
import type { Sighting } from '../../types/elephants';
import { createId } from '../../utils/ids';

interface Props {
  sighting: Sighting | null;
  elephantIds: string[];
  herd?: string;
}

function SightingForm({ sighting, elephantIds, herd }: Props): ReactElement {
  const { notices } = useAppStores();
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, at, location, note } = sighting ?? {
    id: createId(),
    at: now,
    location: '',
    note: '',
  };
  const form = useCommandForm(
    saveSighting,
    { id, elephantIds, at, location, note },
    (values) => {
      notices.show(t('sightings.saved', { count: values.elephantIds.length }));
      closeScreen(navigation);
    },
  );
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={sighting ? t('sightings.edit') : t('sightings.new')}
      saveLabel={t('sightings.save')}
    >
      {!sighting && (
        <MultiRecordField
          control={control}
          name="elephantIds"
          label={t('elephants.title')}
          isRequired
          source={createElephantOptions({ lifeStatus: 'active', herd })}
        />
      )}
      <DateTimeField control={control} name="at" label={t('common.dateTime')} />
      <LocationField
        control={control}
        name="location"
        label={t('common.location')}
      />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        multiline
      />
      {sighting && (
        <RecordActions
          id={id}
          deleteCommand={deleteSighting}
          onDeleted={form.markSaved}
        />
      )}
    </FormPage>
  );
}

export function SightingFormScreen({
  route,
}: ScreenProps<'SightingForm'>): ReactElement {
  const { id, elephantId, herd } = route.params;
  if (id) {
    return (
      <RecordLoader query={findSighting} id={id}>
        {(sighting) => (
          <SightingForm
            sighting={sighting}
            elephantIds={[sighting.elephantId]}
          />
        )}
      </RecordLoader>
    );
  }
  if (herd) {
    return (
      <RecordLoader query={listHerdMemberIds} id={herd}>
        {(memberIds) => (
          <SightingForm sighting={null} elephantIds={memberIds} herd={herd} />
        )}
      </RecordLoader>
    );
  }
  return (
    <SightingForm
      sighting={null}
      elephantIds={elephantId ? [elephantId] : []}
    />
  );
}
