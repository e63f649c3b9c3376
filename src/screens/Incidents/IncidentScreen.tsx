import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusChip } from '../../components/Chip';
import { LabeledValue } from '../../components/LabeledValue';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { PhotoButton } from '../../components/PhotoButton';
import { RecordActions } from '../../components/RecordActions';
import { RecordLinks } from '../../components/RecordLinks';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useActor, useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatDateTime } from '../../i18n/format';
import { listAllowedStatuses } from '../../rules/incidents';
import {
  deleteIncident,
  setIncidentStatus,
} from '../../services/incidents/commands';
import {
  findIncident,
  type IncidentDetail,
} from '../../services/incidents/queries';
import { STATUS_STYLES } from '../../theme/statusStyles';
import type { IncidentStatus } from '../../types/incidents';
import { CarcassCard } from './CarcassCard';

const STATUS_ACTIONS: Record<IncidentStatus, string> = {
  open: t('common.reopen'),
  investigating: t('incidents.investigate'),
  resolved: t('incidents.resolve'),
};

function IncidentPage({
  incident,
}: {
  incident: IncidentDetail;
}): ReactElement {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, resolvedAt, photoUris } = incident;
  const nextStatuses = listAllowedStatuses(useActor(), incident);
  return (
    <Page title={getEnumLabel('incidentType', incident.type)}>
      <ScrollBody>
        <Card>
          <Inline isWrapping>
            <StatusChip of="severity" value={incident.severity} />
            <StatusChip of="incidentStatus" value={incident.status} />
          </Inline>
          <LabeledValue
            label={t('common.dateTime')}
            value={formatDateTime(incident.occurredAt, now)}
          />
          <LabeledValue
            label={t('common.location')}
            value={incident.location}
          />
          <LabeledValue
            label={t('common.description')}
            value={incident.description}
          />
          <LabeledValue
            label={t('common.loggedBy')}
            value={incident.reporterName}
          />
          <LabeledValue
            label={t('incidents.resolvedAt')}
            value={resolvedAt && formatDateTime(resolvedAt, now)}
          />
          {photoUris.length > 0 && (
            <Inline isWrapping>
              {photoUris.map((photoUri) => (
                <PhotoButton key={photoUri} photoUri={photoUri} size={96} />
              ))}
            </Inline>
          )}
          <RecordLinks record={incident} />
        </Card>
        {incident.type === 'death' && <CarcassCard incident={incident} />}
        <Inline isWrapping>
          {nextStatuses.map((status) => (
            <Button
              key={status}
              variant={status === 'resolved' ? 'primary' : 'plain'}
              icon={STATUS_STYLES.incidentStatus[status].icon}
              label={STATUS_ACTIONS[status]}
              style={layoutStyles.grow}
              onPress={() => commands.run(setIncidentStatus, { id, status })}
            />
          ))}
        </Inline>
        <RecordActions
          id={id}
          deleteCommand={deleteIncident}
          onEdit={() => navigation.push('IncidentForm', { id })}
        />
      </ScrollBody>
    </Page>
  );
}

export function IncidentScreen({
  route,
}: ScreenProps<'Incident'>): ReactElement {
  return (
    <RecordLoader query={findIncident} id={route.params.id}>
      {(incident) => <IncidentPage incident={incident} />}
    </RecordLoader>
  );
}
