import type { ReactElement } from 'react';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { saveItem } from '../../services/inventory/commands';

export function NoItemsPrompt({
  isFiltered,
}: {
  isFiltered?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyListPrompt
      icon="package-variant-closed"
      message={t('inventory.empty')}
      isFiltered={isFiltered}
      addLabel={t('inventory.new')}
      addCommand={saveItem}
      importList="items"
      onAdd={() => navigation.navigate('ItemForm', {})}
    />
  );
}
