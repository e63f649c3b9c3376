import { type ReactElement, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { CommandButton } from '../../components/CommandButton';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { FilterMenu } from '../../components/FilterMenu';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { SearchBar } from '../../components/SearchBar';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { saveItem, saveStockCount } from '../../services/inventory/commands';
import { listItems } from '../../services/inventory/queries';
import { ITEM_CATEGORIES, type ItemFilter } from '../../types/inventory';
import { CategoryGroup } from './CategoryGroup';
import { ItemListRow } from './ItemListRow';

export function ItemsScreen({
  route,
  navigation,
}: ScreenProps<'Inventory'>): ReactElement {
  const [filter, setFilter] = useState<ItemFilter>(route.params);
  const items = usePagedQuery(listItems, filter);

  /** Clears the filter, which would hide the new item. */
  function openForm(): void {
    setFilter({});
    navigation.navigate('ItemForm', {});
  }

  return (
    <Page title={t('inventory.title')}>
      <PagedList
        state={items}
        header={
          <>
            <SearchBar
              label={t('inventory.search')}
              value={filter.search ?? ''}
              onChange={(search) => setFilter({ ...filter, search })}
            >
              <AddButton
                command={saveItem}
                accessibleName={t('inventory.add')}
                onPress={openForm}
              />
            </SearchBar>
            <Inline isWrapping>
              <Button
                icon="chart-timeline-variant"
                label={t('outlook.title')}
                style={layoutStyles.grow}
                onPress={() => navigation.navigate('StockOutlook')}
              />
              <CommandButton
                command={saveStockCount}
                icon="counter"
                label={t('enums.origin.count')}
                style={layoutStyles.grow}
                onPress={() => navigation.navigate('StockCount')}
              />
            </Inline>
            <Inline isWrapping>
              <FilterMenu
                label={t('inventory.category')}
                options={listEnumOptions('category', ITEM_CATEGORIES)}
                value={filter.category}
                onChange={(category) => setFilter({ ...filter, category })}
              />
              <Pill
                role="checkbox"
                label={t('inventory.lowOnly')}
                isSelected={filter.isLow}
                onPress={() => setFilter({ ...filter, isLow: !filter.isLow })}
              />
            </Inline>
          </>
        }
        empty={
          <EmptyListPrompt
            list="items"
            isFiltered={Object.values(filter).some(Boolean)}
          />
        }
        renderRow={(item, previousItem) => (
          <CategoryGroup item={item} previousItem={previousItem}>
            <ItemListRow item={item} />
          </CategoryGroup>
        )}
      />
    </Page>
  );
}
