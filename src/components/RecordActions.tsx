import type { ReactElement } from 'react';
import { closeScreen, useAppNavigation } from '../hooks/useAppNavigation';
import { useAppStores } from '../hooks/useAppStores';
import { t } from '../i18n';
import type { Command } from '../services/command';
import type { Entity } from '../types/common';
import { CommandButton } from './CommandButton';
import { Inline, layoutStyles } from './layout';

interface Props {
  id: string;
  /** Whoever may delete a record may also edit it. */
  deleteCommand: Command<Entity, unknown>;
  onEdit?: () => void;
  /** Runs after a delete, before the screen closes. */
  onDeleted?: () => unknown;
}

export function RecordActions({
  id,
  deleteCommand,
  onEdit,
  onDeleted,
}: Props): ReactElement {
  const { commands } = useAppStores();
  const navigation = useAppNavigation();

  async function deleteRecord(): Promise<void> {
    if (await commands.run(deleteCommand, { id })) {
      await onDeleted?.();
      closeScreen(navigation);
    }
  }

  return (
    <Inline isWrapping>
      {onEdit && (
        <CommandButton
          command={deleteCommand}
          icon="pencil-outline"
          label={t('common.edit')}
          style={layoutStyles.grow}
          onPress={onEdit}
        />
      )}
      <CommandButton
        command={deleteCommand}
        variant="dangerOutline"
        icon="trash-can-outline"
        label={t('common.delete')}
        style={layoutStyles.grow}
        onPress={deleteRecord}
      />
    </Inline>
  );
}
