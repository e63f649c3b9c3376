import type { ReactElement } from 'react';
import { t } from '../i18n';
import { CommandButton, type CommandButtonProps } from './CommandButton';

type Props = Pick<CommandButtonProps, 'command' | 'onPress'> & {
  accessibleName: string;
};

export function AddButton(props: Props): ReactElement {
  return (
    <CommandButton
      variant="primary"
      icon="plus"
      label={t('common.add')}
      {...props}
    />
  );
}
