import type { ReactElement } from 'react';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/format';
import { getRoundStatus } from '../../rules/occurrences';
import type { CareKind, RoundSummary } from '../../types/care';
import { toLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function RoundListRow({
  kind,
  round,
}: {
  kind: CareKind;
  round: RoundSummary;
}): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { dueDate, dueTime } = round;
  return (
    <ListRow
      icon={kind === 'feeding' ? 'barley' : 'pill'}
      title={dueTime}
      subtitle={joinDetails(
        dueDate !== toLocalDate(now) && formatRelativeDate(dueDate, now),
        t(`care.${kind}.progress`, {
          done: round.doneCount,
          total: round.totalCount,
        }),
      )}
      badge={
        <StatusChip of="occurrenceStatus" value={getRoundStatus(round, now)} />
      }
      onPress={() => navigation.navigate('Round', { kind, dueDate, dueTime })}
    />
  );
}
