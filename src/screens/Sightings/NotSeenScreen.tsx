import type { ReactElement } from 'react';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { listElephantsByLastContact } from '../../services/elephants/queries';
import { ElephantListRow } from '../Elephants/ElephantListRow';
import { LastSeenChip } from './LastSeenChip';

export function NotSeenScreen(): ReactElement {
  const elephants = usePagedQuery(listElephantsByLastContact);
  return (
    <Page title={t('sightings.notSeen')}>
      <PagedList
        state={elephants}
        header={<Text isMuted>{t('sightings.notSeenIntro')}</Text>}
        empty={<EmptyListPrompt list="elephants" />}
        renderRow={(elephant) => (
          <ElephantListRow
            elephant={elephant}
            badge={<LastSeenChip elephant={elephant} />}
          />
        )}
      />
    </Page>
  );
}
