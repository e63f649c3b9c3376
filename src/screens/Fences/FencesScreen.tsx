import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { CommandButton } from '../../components/CommandButton';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { SearchBar } from '../../components/SearchBar';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { saveFence, saveInspection } from '../../services/fences/commands';
import { listFences, listFenceSegments } from '../../services/fences/queries';
import type { FenceFilter } from '../../types/fences';
import { FenceListRow } from './FenceListRow';
import { FenceStrip } from './FenceStrip';

export function FencesScreen({
  route,
  navigation,
}: ScreenProps<'Fences'>): ReactElement {
  const [filter, setFilter] = useState<FenceFilter>(route.params);
  const fences = usePagedQuery(listFences, filter);
  const { data: sections = [] } = useLiveQuery(listFenceSegments);

  /** Clears the filter, which would hide the new section. */
  function openForm(): void {
    setFilter({});
    navigation.navigate('FenceForm', {});
  }

  return (
    <Page title={t('fences.title')}>
      <PagedList
        state={fences}
        header={
          <>
            {sections.length > 0 && <FenceStrip sections={sections} />}
            <SearchBar
              label={t('fences.search')}
              value={filter.search ?? ''}
              onChange={(search) => setFilter({ ...filter, search })}
            >
              <AddButton
                command={saveFence}
                accessibleName={t('fences.add')}
                onPress={openForm}
              />
            </SearchBar>
            {sections.length > 0 && (
              <Inline isWrapping>
                <Pill
                  role="checkbox"
                  label={t('fences.notOkOnly')}
                  isSelected={filter.isNotOk}
                  onPress={() =>
                    setFilter({ ...filter, isNotOk: !filter.isNotOk })
                  }
                />
                <CommandButton
                  command={saveInspection}
                  icon="walk"
                  label={t('fences.startRound')}
                  style={layoutStyles.grow}
                  onPress={() => navigation.navigate('FenceRound')}
                />
              </Inline>
            )}
          </>
        }
        empty={
          <EmptyListPrompt
            list="fences"
            isFiltered={sections.length > 0}
            filteredMessage={filter.search ? undefined : t('fences.allOk')}
          />
        }
        renderRow={(fence) => <FenceListRow fence={fence} />}
      />
    </Page>
  );
}
