import { memo } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { getEnumLabel } from '../../i18n/enumLabels';
import { formatQuantity } from '../../i18n/format';
import { getOccurrenceStatus } from '../../rules/occurrences';
import { completeOccurrence } from '../../services/care/logCommands';
import type {
  CareKind,
  FeedingObservation,
  OccurrenceRow,
} from '../../types/care';
import type { Instant } from '../../types/common';
import { joinDetails } from '../../utils/text';
import { useLogCommand } from './useLogCommand';

export function describeObservation({
  eatenPercent,
  dung,
}: Partial<FeedingObservation>): string {
  return joinDetails(
    typeof eatenPercent === 'number' && getEnumLabel('intake', eatenPercent),
    dung && getEnumLabel('dung', dung),
  );
}

interface Props {
  kind: CareKind;
  occurrence: OccurrenceRow;
  title: string;
  doneAt?: Instant;
}

export const OccurrenceListRow = memo(function Row({
  kind,
  occurrence,
  title,
  doneAt,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const runLogCommand = useLogCommand(kind);
  const { id, qty, unit, itemName, loggedAt } = occurrence;
  const status = getOccurrenceStatus(occurrence, useNow());
  const chip = <StatusChip of="occurrenceStatus" value={status} />;
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatQuantity(qty, unit), itemName)}
      note={describeObservation(occurrence)}
      badge={loggedAt !== null && chip}
      action={
        loggedAt === null && (
          <Button
            icon="check"
            label={t('common.done')}
            accessibleName={t('common.markDoneNamed', { title })}
            onPress={() =>
              runLogCommand(completeOccurrence, { kind, id, doneAt })
            }
          />
        )
      }
      onPress={() => navigation.navigate('Occurrence', { kind, id, doneAt })}
    >
      {status === 'overdue' && chip}
    </ListRow>
  );
});
