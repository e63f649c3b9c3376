import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { FilterMenu } from '../../components/FilterMenu';
import { Inline } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { saveElephant } from '../../services/elephants/commands';
import {
  countActiveElephants,
  listElephants,
  listHerdNames,
} from '../../services/elephants/queries';
import {
  type ElephantFilter,
  HEALTH_STATUSES,
  LIFE_STATUSES,
  SEXES,
} from '../../types/elephants';
import { ElephantListRow } from './ElephantListRow';

export function ElephantsScreen({
  route,
  navigation,
}: ScreenProps<'Elephants'>): ReactElement {
  const { healthStatus } = route.params;
  // A Dashboard count covers active elephants, so the list that it opens does
  // too.
  const [filter, setFilter] = useState<ElephantFilter>({
    healthStatus,
    lifeStatus: healthStatus && 'active',
  });
  const elephants = usePagedQuery(listElephants, filter);
  const { data: herds = [] } = useLiveQuery(listHerdNames);
  const { data: activeCount = 0 } = useLiveQuery(countActiveElephants);
  const isFiltered = Object.values(filter).some(Boolean);
  const updateFilter = (changes: ElephantFilter): void =>
    setFilter((current) => ({ ...current, ...changes }));
  return (
    <Page title={t('elephants.title')}>
      <PagedList
        state={elephants}
        header={
          <>
            <SearchBar
              label={t('elephants.search')}
              placeholder={t('elephants.searchHint')}
              value={filter.search ?? ''}
              onChange={(search) => updateFilter({ search })}
            >
              <AddButton
                command={saveElephant}
                accessibleName={t('elephants.add')}
                onPress={() => navigation.navigate('ElephantForm', {})}
              />
            </SearchBar>
            <Inline gap="xs" isWrapping>
              <FilterMenu
                label={t('elephants.sex')}
                options={listEnumOptions('sex', SEXES)}
                value={filter.sex}
                onChange={(sex) => updateFilter({ sex })}
              />
              <FilterMenu
                label={t('elephants.herd')}
                options={herds.map((herd) => ({ value: herd, label: herd }))}
                value={filter.herd}
                onChange={(herd) => updateFilter({ herd })}
              />
              <FilterMenu
                label={t('elephants.tabs.health')}
                options={listEnumOptions('health', HEALTH_STATUSES)}
                value={filter.healthStatus}
                onChange={(status) => updateFilter({ healthStatus: status })}
              />
              <FilterMenu
                label={t('common.status')}
                options={listEnumOptions('lifeStatus', LIFE_STATUSES)}
                value={filter.lifeStatus}
                onChange={(lifeStatus) => updateFilter({ lifeStatus })}
              />
            </Inline>
            {!isFiltered && activeCount > 0 && (
              <Text variant="detail" isMuted>
                {t('elephants.activeCount', { count: activeCount })}
              </Text>
            )}
          </>
        }
        empty={<EmptyListPrompt list="elephants" isFiltered={isFiltered} />}
        renderRow={(elephant) => <ElephantListRow elephant={elephant} />}
      />
    </Page>
  );
}
