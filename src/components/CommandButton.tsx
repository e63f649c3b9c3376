import type { ReactElement } from 'react';
import { useActor, useAppStores } from '../hooks/useAppStores';
import { type Access, isRoleAllowed } from '../rules/permissions';
import { Button, type ButtonProps } from './Button';

export interface CommandButtonProps extends ButtonProps {
  /** The command that the button runs or leads to. */
  command: { access: Access };
}

/**
 * Hidden from roles that the command refuses. A locked manager is asked for the
 * PIN.
 */
export function CommandButton({
  command,
  onPress,
  ...props
}: CommandButtonProps): ReactElement | null {
  const { commands } = useAppStores();
  const actor = useActor();
  if (!isRoleAllowed(actor, command.access)) {
    return null;
  }

  async function handlePress(): Promise<void> {
    // A `pin` action asks when it runs, and one prompt is enough.
    if (
      command.access === 'pin' ||
      (await commands.authorize(command.access))
    ) {
      await onPress();
    }
  }

  return <Button {...props} onPress={handlePress} />;
}
