import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StatusChip } from '../../components/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';
import { KeyGrid } from '../../components/KeyGrid';
import { LabeledValue } from '../../components/LabeledValue';
import { Columns } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/page/Page';
import { RecordLoader } from '../../components/page/RecordLoader';
import { ScrollBody } from '../../components/page/ScrollBody';
import { closeScreen } from '../../hooks/useAppNavigation';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../hooks/useAppNavigation';
import { useActor, useAppStores, useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { formatDateTime, formatQuantity } from '../../i18n/format';
import {
  canUndoOccurrence,
  getOccurrenceStatus,
} from '../../rules/occurrences';
import {
  completeOccurrence,
  skipOccurrence,
  undoOccurrences,
} from '../../services/care/logCommands';
import { findOccurrence } from '../../services/care/queries';
import type { Command } from '../../services/command';
import {
  DUNG_TYPES,
  INTAKE_PERCENTS,
  type OccurrenceRow,
} from '../../types/care';
import type { RouteParams } from '../../types/routes';
import { joinDetails } from '../../utils/text';
import { DoneAtField } from './DoneAtField';
import { describeObservation } from './OccurrenceListRow';
import { useLogCommand } from './useLogCommand';

function OccurrencePage({
  occurrence,
  params,
}: {
  occurrence: OccurrenceRow;
  params: RouteParams['Occurrence'];
}): ReactElement {
  const { kind, id } = params;
  const { commands } = useAppStores();
  const navigation = useAppNavigation();
  const now = useNow();
  const runLogCommand = useLogCommand(kind);
  const [doneAt, setDoneAt] = useState(params.doneAt);
  const canUndo = canUndoOccurrence(useActor(), occurrence, now);
  const isPending = occurrence.loggedAt === null;
  const canObserve =
    kind === 'feeding' && (isPending || (canUndo && !occurrence.skipped));

  async function logAndReturn<Input>(
    command: Command<Input, string[]>,
    input: NoInfer<Input>,
  ): Promise<void> {
    if (await runLogCommand(command, input)) {
      closeScreen(navigation);
    }
  }

  return (
    <Page title={t(`care.${kind}.detailTitle`)}>
      <ScrollBody>
        <ListRow
          icon="elephant"
          title={occurrence.elephantName}
          subtitle={joinDetails(
            formatQuantity(occurrence.qty, occurrence.unit),
            occurrence.itemName,
            formatDateTime(occurrence.dueAt, now),
          )}
          badge={
            <StatusChip
              of="occurrenceStatus"
              value={getOccurrenceStatus(occurrence, now)}
            />
          }
          onPress={() =>
            navigation.push('ElephantProfile', {
              id: occurrence.elephantId,
              tab: kind === 'feeding' ? 'feeding' : 'health',
            })
          }
        />
        {isPending ? (
          <>
            <DoneAtField
              kind={kind}
              dueAt={occurrence.dueAt}
              value={doneAt}
              onChange={setDoneAt}
            />
            <Columns>
              <Button
                icon="debug-step-over"
                label={t('common.skip')}
                onPress={() => logAndReturn(skipOccurrence, { kind, id })}
              />
              <Button
                variant="primary"
                icon="check"
                label={t('care.markDone')}
                onPress={() =>
                  logAndReturn(completeOccurrence, { kind, id, doneAt })
                }
              />
            </Columns>
          </>
        ) : (
          <Card>
            <LabeledValue
              label={t(`care.${kind}.doneAt`)}
              value={
                occurrence.doneAt &&
                joinDetails(
                  formatDateTime(occurrence.doneAt, now),
                  describeObservation(occurrence),
                )
              }
            />
            <LabeledValue
              label={t('common.loggedBy')}
              value={occurrence.byName}
            />
            {canUndo && (
              <Button
                icon="undo"
                label={t('care.undoEntry')}
                onPress={() =>
                  commands.run(undoOccurrences, { kind, ids: [id] })
                }
              />
            )}
          </Card>
        )}
        {canObserve && (
          <>
            <FieldFrame label={t('care.intake')} hint={t('care.oneTap')}>
              <KeyGrid
                label={t('care.intake')}
                options={listEnumOptions('intake', INTAKE_PERCENTS)}
                columnCount={3}
                onChange={(eatenPercent) =>
                  logAndReturn(completeOccurrence, {
                    kind,
                    id,
                    doneAt,
                    eatenPercent,
                  })
                }
              />
            </FieldFrame>
            <FieldFrame label={t('care.dung')}>
              <KeyGrid
                label={t('care.dung')}
                options={listEnumOptions('dung', DUNG_TYPES)}
                columnCount={2}
                onChange={(dung) =>
                  logAndReturn(completeOccurrence, { kind, id, doneAt, dung })
                }
              />
            </FieldFrame>
          </>
        )}
      </ScrollBody>
    </Page>
  );
}

export function OccurrenceScreen({
  route: { params },
}: ScreenProps<'Occurrence'>): ReactElement {
  return (
    <RecordLoader
      query={(context, id) => findOccurrence(context, params.kind, id)}
      id={params.id}
    >
      {(occurrence) => (
        <OccurrencePage occurrence={occurrence} params={params} />
      )}
    </RecordLoader>
  );
}
