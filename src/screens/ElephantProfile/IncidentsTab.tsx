import type { ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { CommandButton } from '../../components/CommandButton';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { PagedList } from '../../components/PagedList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { saveIncident } from '../../services/incidents/commands';
import { listIncidents } from '../../services/incidents/queries';
import { IncidentListRow } from '../Incidents/IncidentListRow';
import type { ProfileTabProps } from './ProfileSummary';

export function IncidentsTab({
  elephant: { id: elephantId },
  header,
}: ProfileTabProps): ReactElement {
  const navigation = useAppNavigation();
  const incidents = usePagedQuery(listIncidents, { elephantId });
  const openForm = (): void =>
    navigation.navigate('IncidentForm', { elephantId });
  return (
    <PagedList
      state={incidents}
      header={
        <>
          {header}
          <Heading title={t('incidents.linked')}>
            <AddButton
              command={saveIncident}
              accessibleName={t('incidents.add')}
              onPress={openForm}
            />
          </Heading>
        </>
      }
      empty={
        <EmptyPrompt icon="alert-outline" message={t('incidents.noneLinked')}>
          <CommandButton
            command={saveIncident}
            icon="plus"
            label={t('incidents.new')}
            onPress={openForm}
          />
        </EmptyPrompt>
      }
      renderRow={(incident) => <IncidentListRow incident={incident} />}
    />
  );
}
