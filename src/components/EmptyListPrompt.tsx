import type { ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useActor } from '../hooks/useAppStores';
import { t } from '../i18n';
import { type Access, isRoleAllowed } from '../rules/permissions';
import type { IconName } from '../theme/statusStyles';
import type { ImportListName } from '../types/routes';
import { CommandButton } from './CommandButton';
import { EmptyPrompt } from './EmptyPrompt';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  /** A search or a filter hides the rows, so `message` does not apply. */
  isFiltered?: boolean;
  addLabel: string;
  addCommand: { access: Access };
  importList?: ImportListName;
  onAdd(): void;
}

/** The add prompt of an empty list, for those who may add. */
export function EmptyListPrompt({
  icon,
  message,
  isFiltered,
  addLabel,
  addCommand,
  importList,
  onAdd,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const canAdd = isRoleAllowed(useActor(), addCommand.access);
  return (
    <EmptyPrompt
      icon={icon}
      message={isFiltered ? t('common.noMatches') : message}
    >
      <CommandButton
        command={addCommand}
        icon="plus"
        label={addLabel}
        onPress={onAdd}
      />
      {importList && !isFiltered && (
        <CommandButton
          command={addCommand}
          icon="file-import-outline"
          label={t('common.import')}
          onPress={() => navigation.navigate('Import', { list: importList })}
        />
      )}
      {!canAdd && !isFiltered && (
        <Text isMuted isCentered>
          {t('errors.forbidden')}
        </Text>
      )}
    </EmptyPrompt>
  );
}
