import type { ReactElement } from 'react';
import { EmptyListPrompt } from '../../components/EmptyListPrompt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { saveElephant } from '../../services/elephants/commands';

export function NoElephantsPrompt({
  isFiltered,
}: {
  isFiltered?: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyListPrompt
      icon="elephant"
      message={t('elephants.empty')}
      isFiltered={isFiltered}
      addLabel={t('elephants.new')}
      addCommand={saveElephant}
      importList="elephants"
      onAdd={() => navigation.navigate('ElephantForm', {})}
    />
  );
}
