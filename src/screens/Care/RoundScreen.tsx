import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { Inline, layoutStyles } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores, useNow } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { t } from '../../i18n';
import { formatQuantity, formatRelativeDate } from '../../i18n/format';
import { completeRound, undoRound } from '../../services/care/logCommands';
import {
  getRoundOverview,
  listRoundOccurrences,
} from '../../services/care/queries';
import { STATUS_STYLES } from '../../theme/statusStyles';
import type { RoundItemTotal } from '../../types/care';
import type { Instant } from '../../types/common';
import { sumBy } from '../../utils/collections';
import { toInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { DoneAtField } from './DoneAtField';
import { OccurrenceListRow } from './OccurrenceListRow';
import { useLogCommand } from './useLogCommand';

function PreparationCard({
  totals,
}: {
  totals: readonly RoundItemTotal[];
}): ReactElement {
  return (
    <Card title={t('care.prepare')}>
      {totals.map(({ itemId, itemName, unit, pendingQty, stockQty }) => (
        <Inline key={itemId} isWrapping>
          <Text style={layoutStyles.grow}>{itemName}</Text>
          {stockQty < pendingQty && (
            <Chip
              {...STATUS_STYLES.stockWarning.low}
              label={t('inventory.inStock', {
                quantity: formatQuantity(stockQty, unit),
              })}
            />
          )}
          <Text isBold>{formatQuantity(pendingQty, unit)}</Text>
        </Inline>
      ))}
    </Card>
  );
}

export function RoundScreen({
  route: { params },
}: ScreenProps<'Round'>): ReactElement {
  const { kind, ...round } = params;
  const { commands } = useAppStores();
  const now = useNow();
  const runLogCommand = useLogCommand(kind);
  const [doneAt, setDoneAt] = useState<Instant>();
  const occurrences = usePagedQuery(listRoundOccurrences, kind, round);
  const { data: overview } = useLiveQuery(getRoundOverview, kind, round);
  const totals = overview?.totals ?? [];
  const pending = sumBy(totals, ({ pendingCount }) => pendingCount);
  const total = sumBy(totals, ({ totalCount }) => totalCount);
  return (
    <Page
      title={t(`care.${kind}.roundTitle`, { time: round.dueTime })}
      mainAction={
        pending > 0 && (
          <Button
            variant="primary"
            icon="check-all"
            label={
              pending < total
                ? t(`care.${kind}.markRest`, { pending })
                : t(`care.${kind}.markAll`)
            }
            onPress={() => runLogCommand(completeRound, { ...params, doneAt })}
          />
        )
      }
    >
      <PagedList
        state={occurrences}
        header={
          overview && (
            <>
              <Heading
                title={joinDetails(
                  formatRelativeDate(round.dueDate, now),
                  t('care.loggedCount', { logged: total - pending, total }),
                )}
              />
              {pending > 0 && (
                <PreparationCard
                  totals={totals.filter(({ pendingCount }) => pendingCount > 0)}
                />
              )}
              {pending > 0 && (
                <DoneAtField
                  kind={kind}
                  dueAt={toInstant(round.dueDate, round.dueTime)}
                  value={doneAt}
                  onChange={setDoneAt}
                />
              )}
              {pending === 0 && overview.canUndo && (
                <Button
                  icon="undo"
                  label={t('care.undoRound')}
                  onPress={() => commands.run(undoRound, params)}
                />
              )}
            </>
          )
        }
        empty={
          <EmptyPrompt
            icon="calendar-blank-outline"
            message={t('care.emptyRound')}
          />
        }
        renderRow={(occurrence) => (
          <OccurrenceListRow
            kind={kind}
            occurrence={occurrence}
            title={occurrence.elephantName}
            doneAt={doneAt}
          />
        )}
      />
    </Page>
  );
}
