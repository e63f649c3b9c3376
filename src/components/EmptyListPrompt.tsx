import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useActor } from '../hooks/useAppStores';
import { t } from '../i18n';
import { isRoleAllowed } from '../rules/permissions';
import { saveElephant } from '../services/elephants/commands';
import { saveFence } from '../services/fences/commands';
import { importRows } from '../services/import/commands';
import { saveItem } from '../services/inventory/commands';
import { saveStaff } from '../services/staff/commands';
import type { ImportListName } from '../types/routes';
import { CommandButton } from './CommandButton';
import { EmptyPrompt } from './EmptyPrompt';
import { Text } from './Text';

const LISTS = {
  elephants: {
    icon: 'elephant',
    message: t('elephants.empty'),
    addLabel: t('elephants.new'),
    command: saveElephant,
    formRoute: 'ElephantForm',
  },
  staff: {
    icon: 'account-multiple-outline',
    message: t('staff.empty'),
    addLabel: t('staff.new'),
    command: saveStaff,
    formRoute: 'StaffForm',
  },
  items: {
    icon: 'package-variant-closed',
    message: t('inventory.empty'),
    addLabel: t('inventory.new'),
    command: saveItem,
    formRoute: 'ItemForm',
  },
  fences: {
    icon: 'fence',
    message: t('fences.empty'),
    addLabel: t('fences.new'),
    command: saveFence,
    formRoute: 'FenceForm',
  },
} as const;

interface Props {
  list: ImportListName;
  /** A search or a filter hides the rows. */
  isFiltered?: boolean;
  filteredMessage?: string;
}

/**
 * The add and import prompt of one of the four lists that a manager sets up.
 */
export function EmptyListPrompt({
  list,
  isFiltered,
  filteredMessage = t('common.noMatches'),
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const { icon, message, addLabel, command, formRoute } = LISTS[list];
  const canAdd = isRoleAllowed(useActor(), command.access);
  return (
    <EmptyPrompt icon={icon} message={isFiltered ? filteredMessage : message}>
      <CommandButton
        command={command}
        icon="plus"
        label={addLabel}
        onPress={() => navigation.navigate(formRoute, {})}
      />
      {!isFiltered && (
        <CommandButton
          command={importRows}
          icon="file-import-outline"
          label={t('common.import')}
          onPress={() => navigation.navigate('Import', { list })}
        />
      )}
      {!isFiltered && !canAdd && (
        <Text isMuted isCentered>
          {t('errors.forbidden')}
        </Text>
      )}
    </EmptyPrompt>
  );
}
