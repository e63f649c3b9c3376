import type { ReactElement } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { Columns } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ScrollBody } from '../../components/page/ScrollBody';
import { RecordActions } from '../../components/RecordActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActor, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatDate, formatDateTime } from '../../i18n/format';
import { toCandidate } from '../../rules/identification';
import { isRoleAllowed } from '../../rules/permissions';
import { formatSeekCode } from '../../rules/seek';
import { deleteElephant } from '../../services/elephants/commands';
import {
  deleteSighting,
  saveSighting,
} from '../../services/sightings/commands';
import { listSightings } from '../../services/sightings/queries';
import { joinDetails } from '../../utils/text';
import { FamilyTree } from './FamilyTree';
import type { ProfileTabProps } from './ProfileSummary';

export function OverviewTab({
  elephant,
  header,
}: ProfileTabProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const canEditSightings = isRoleAllowed(useActor(), deleteSighting.access);
  const { id, herd, birthDate, birthYear, deceasedOn, lastContactAt } =
    elephant;
  return (
    <ScrollBody>
      {header}
      <Card>
        <Columns>
          <LabeledValue
            label={t('elephants.born')}
            value={birthDate ? formatDate(birthDate) : String(birthYear ?? '—')}
          />
          <LabeledValue
            label={t('sightings.lastSeen')}
            value={
              lastContactAt
                ? formatDateTime(lastContactAt, now)
                : t('sightings.never')
            }
          />
        </Columns>
        <LabeledValue
          label={t('elephants.died')}
          value={deceasedOn && formatDate(deceasedOn)}
        />
        <LabeledValue label={t('elephants.marks')} value={elephant.marks} />
        <LabeledValue
          label={t('identify.code')}
          value={
            elephant.seekCode && formatSeekCode(toCandidate(elephant).marks)
          }
        />
        <LabeledValue label={t('common.notes')} value={elephant.notes} />
      </Card>
      <RecordActions
        id={id}
        deleteCommand={deleteElephant}
        onEdit={() => navigation.navigate('ElephantForm', { id })}
      />
      <FamilyTree elephant={elephant} />
      {herd !== '' && (
        <Button
          icon="family-tree"
          label={t('family.openHerd', { herd })}
          onPress={() => navigation.push('Herd', { herd })}
        />
      )}
      <ListSection
        title={t('enums.searchKind.sighting')}
        query={listSightings}
        args={[id]}
        emptyMessage={t('sightings.empty')}
        renderRow={(sighting) => (
          <ListRow
            title={formatDateTime(sighting.at, now)}
            subtitle={joinDetails(sighting.location, sighting.byName)}
            note={sighting.note}
            onPress={
              canEditSightings
                ? () => navigation.navigate('SightingForm', { id: sighting.id })
                : undefined
            }
          />
        )}
      >
        <AddButton
          command={saveSighting}
          accessibleName={t('sightings.add')}
          onPress={() =>
            navigation.navigate('SightingForm', { elephantId: id })
          }
        />
      </ListSection>
    </ScrollBody>
  );
}
