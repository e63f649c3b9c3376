import { type ReactElement, useState } from 'react';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { FilterMenu } from '../../components/FilterMenu';
import { Heading } from '../../components/Heading';
import { Inline, Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getEnumLabel, listEnumOptions } from '../../i18n/enumLabels';
import {
  SEARCH_KIND_LIMIT,
  SEARCH_PREVIEW_LIMIT,
  searchRecords,
} from '../../services/reserve/queries';
import type { IconName } from '../../theme/statusStyles';
import type { IncidentType } from '../../types/incidents';
import type { Destination } from '../../types/routes';
import {
  SEARCH_KINDS,
  type SearchHit,
  type SearchKind,
} from '../../types/search';
import { groupBy } from '../../utils/collections';

const HIT_ICONS: Record<SearchKind, IconName> = {
  elephant: 'elephant',
  incident: 'alert-outline',
  task: 'clipboard-check-outline',
  item: 'package-variant-closed',
  fence: 'fence',
  staff: 'account-outline',
  sighting: 'binoculars',
  course: 'pill',
  carcass: 'flower-outline',
};

const HIT_ROUTES = {
  elephant: 'ElephantProfile',
  incident: 'Incident',
  task: 'Task',
  item: 'Item',
  fence: 'Fence',
  staff: 'StaffDetail',
  sighting: 'ElephantProfile',
  carcass: 'Incident',
} as const;

function getHitDestination({ kind, targetId: id }: SearchHit): Destination {
  return kind === 'course'
    ? ['ElephantProfile', { id, tab: 'health' }]
    : [HIT_ROUTES[kind], { id }];
}

function getHitTitle({ kind, title }: SearchHit): string {
  return kind === 'incident'
    ? getEnumLabel('incidentType', title as IncidentType)
    : title || t('carcasses.unknownAnimal');
}

export function RecordSearchScreen({
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<SearchKind>();
  const hits = useLiveQuery(searchRecords, search, kind ?? null);
  const hitsByKind = groupBy(hits.data ?? [], (hit) => hit.kind);

  function renderHit(
    hit: SearchHit,
    previousHit: SearchHit | undefined,
  ): ReactElement {
    const title = getEnumLabel('searchKind', hit.kind);
    const mayHaveMore =
      !kind && hitsByKind.get(hit.kind)?.length === SEARCH_PREVIEW_LIMIT;
    return (
      <Stack gap="sm">
        {hit.kind !== previousHit?.kind && (
          <Heading title={title}>
            {mayHaveMore && (
              <Pill
                label={t('common.showMore')}
                accessibleName={t('common.showMoreOf', { title })}
                onPress={() => setKind(hit.kind)}
              />
            )}
          </Heading>
        )}
        <ListRow
          icon={HIT_ICONS[hit.kind]}
          title={getHitTitle(hit)}
          note={hit.detail}
          onPress={() => navigation.navigate(...getHitDestination(hit))}
        />
      </Stack>
    );
  }

  return (
    <Page title={t('search.title')}>
      <PagedList
        state={hits}
        header={
          <>
            <SearchBar
              label={t('search.label')}
              value={search}
              autoFocus
              onChange={setSearch}
            />
            <Inline>
              <FilterMenu
                label={t('search.kind')}
                options={listEnumOptions('searchKind', SEARCH_KINDS)}
                value={kind}
                onChange={setKind}
              />
            </Inline>
            {hits.data?.length === SEARCH_KIND_LIMIT && (
              <Text isMuted>
                {t('search.limited', { count: SEARCH_KIND_LIMIT })}
              </Text>
            )}
          </>
        }
        empty={
          <EmptyPrompt
            icon="magnify"
            message={search.trim() ? t('common.noMatches') : t('search.prompt')}
          />
        }
        renderRow={renderHit}
      />
    </Page>
  );
}
