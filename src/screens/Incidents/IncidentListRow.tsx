import { memo } from 'react';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { toStatusOption } from '../../components/statusOptions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { formatDateTime } from '../../i18n/format';
import type { IncidentRow } from '../../types/incidents';
import { joinDetails } from '../../utils/text';

export const IncidentListRow = memo(function Row({
  incident,
}: {
  incident: IncidentRow;
}): ReactElement {
  const navigation = useAppNavigation();
  const { icon, label } = toStatusOption('incidentType', incident.type);
  return (
    <ListRow
      icon={icon}
      photoUri={incident.photoUris[0]}
      title={label}
      subtitle={joinDetails(
        formatDateTime(incident.occurredAt, useNow()),
        incident.location,
        incident.elephantName,
      )}
      onPress={() => navigation.push('Incident', { id: incident.id })}
    >
      <StatusChip of="severity" value={incident.severity} />
      <StatusChip of="incidentStatus" value={incident.status} />
    </ListRow>
  );
});
