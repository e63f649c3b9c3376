import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { CommandButton } from '../../components/CommandButton';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Segments } from '../../components/Segments';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { saveIncident } from '../../services/incidents/commands';
import { listIncidents } from '../../services/incidents/queries';
import { IncidentListRow } from './IncidentListRow';

const FILTER_OPTIONS = [
  { value: true, label: t('enums.incidentStatus.open') },
  { value: false, label: t('common.all') },
];

export function IncidentsScreen({
  route,
  navigation,
}: ScreenProps<'Incidents'>): ReactElement {
  const [isOpen, setIsOpen] = useState(route.params.isOpen ?? false);
  const incidents = usePagedQuery(listIncidents, { isOpen });
  const openForm = (): void => navigation.navigate('IncidentForm', {});
  return (
    <Page title={t('incidents.title')}>
      <PagedList
        state={incidents}
        header={
          <Inline>
            <View style={layoutStyles.fill}>
              <Segments
                role="tab"
                label={t('incidents.title')}
                options={FILTER_OPTIONS}
                value={isOpen}
                onChange={setIsOpen}
              />
            </View>
            <AddButton
              command={saveIncident}
              accessibleName={t('incidents.add')}
              onPress={openForm}
            />
          </Inline>
        }
        empty={
          <EmptyPrompt
            icon="alert-outline"
            message={isOpen ? t('incidents.noneOpen') : t('incidents.empty')}
          >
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
    </Page>
  );
}
