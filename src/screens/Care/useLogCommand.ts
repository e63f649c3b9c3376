import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { undoOccurrences } from '../../services/care/logCommands';
import type { Command } from '../../services/command';
import type { CareKind } from '../../types/care';

type LogCommandRunner = <Input>(
  command: Command<Input, string[]>,
  input: NoInfer<Input>,
) => Promise<boolean>;

/**
 * Runs a command that logs feedings or doses, and offers to undo what it
 * logged.
 */
export function useLogCommand(kind: CareKind): LogCommandRunner {
  const { commands, notices } = useAppStores();
  return async (command, input) => {
    const result = await commands.run(command, input);
    const ids = result?.value ?? [];
    if (ids.length > 0) {
      notices.show(t(`care.${kind}.logged`, { count: ids.length }), () =>
        commands.run(undoOccurrences, { kind, ids }),
      );
    }
    return result !== null;
  };
}
