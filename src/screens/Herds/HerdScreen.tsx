import type { ReactElement } from 'react';
import { CommandButton } from '../../components/CommandButton';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { listElephants } from '../../services/elephants/queries';
import { saveSighting } from '../../services/sightings/commands';
import { ElephantListRow } from '../Elephants/ElephantListRow';
import { LastSeenChip } from '../Sightings/LastSeenChip';

export function HerdScreen({
  route,
  navigation,
}: ScreenProps<'Herd'>): ReactElement {
  const { herd } = route.params;
  const members = usePagedQuery(listElephants, { herd, lifeStatus: 'active' });
  return (
    <Page title={herd}>
      <PagedList
        state={members}
        header={
          <CommandButton
            command={saveSighting}
            variant="primary"
            icon="binoculars"
            label={t('sightings.logHerd')}
            onPress={() => navigation.navigate('SightingForm', { herd })}
          />
        }
        empty={<EmptyListPrompt list="elephants" isFiltered />}
        renderRow={(elephant) => (
          <ElephantListRow elephant={elephant}>
            <LastSeenChip elephant={elephant} />
          </ElephantListRow>
        )}
      />
    </Page>
  );
}
