import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { PagedList } from '../../components/PagedList';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useCommandForm } from '../../hooks/useAppForm';
import { closeScreen } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { saveStockCount } from '../../services/inventory/commands';
import { listItems } from '../../services/inventory/queries';
import { CategoryGroup } from './CategoryGroup';

export function StockCountScreen({
  navigation,
}: ScreenProps<'StockCount'>): ReactElement {
  const { notices } = useAppStores();
  const [search, setSearch] = useState('');
  const items = usePagedQuery(listItems, { search });
  const form = useCommandForm(saveStockCount, { counts: {} }, (_, count) => {
    notices.show(t('inventory.countSaved', { count }));
    closeScreen(navigation);
  });
  const invalidCount = Object.keys(
    useFormState({ control: form.control }).errors.counts ?? {},
  ).length;
  return (
    <FormPage
      form={form}
      title={t('enums.origin.count')}
      saveLabel={t('inventory.saveCount')}
      isList
    >
      <PagedList
        state={items}
        header={
          <>
            <Text isMuted>{t('inventory.countIntro')}</Text>
            <SearchBar
              label={t('inventory.search')}
              value={search}
              onChange={setSearch}
            />
          </>
        }
        empty={<EmptyListPrompt list="items" isFiltered={search !== ''} />}
        renderRow={(item, previousItem) => (
          <CategoryGroup item={item} previousItem={previousItem}>
            {/* The key stops a recycled row from carrying its value to another item. */}
            <TextField
              key={item.id}
              control={form.control}
              name={`counts.${item.id}`}
              label={item.name}
              hint={t('inventory.expected', {
                quantity: formatQuantity(item.qty, item.unit),
              })}
              inputMode="decimal"
              suffix={item.unit}
            />
          </CategoryGroup>
        )}
      />
      {invalidCount > 0 && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={t('inventory.invalidCounts', { count: invalidCount })}
        />
      )}
    </FormPage>
  );
}
