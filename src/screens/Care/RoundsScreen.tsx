import { type ReactElement, useState } from 'react';
import { CommandButton } from '../../components/CommandButton';
import { useDatePicker } from '../../components/dialog/DatePicker';
import { EmptyPrompt } from '../../components/EmptyPrompt';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { Page } from '../../components/page/Page';
import { ScrollBody } from '../../components/page/ScrollBody';
import { QueryError } from '../../components/QueryError';
import { Stepper } from '../../components/Stepper';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatRelativeDate } from '../../i18n/format';
import { getRoundStatus, type OccurrenceStatus } from '../../rules/occurrences';
import { saveFeedingSchedule } from '../../services/care/planCommands';
import { listRounds } from '../../services/care/queries';
import type { RoundSummary } from '../../types/care';
import type { Instant, LocalDate } from '../../types/common';
import { addDays, toLocalDate } from '../../utils/dates';
import { RoundListRow } from './RoundListRow';

/** The next round comes first, so that missed ones never bury it. */
function listSections(
  rounds: readonly RoundSummary[],
  now: Instant,
): [title: string, rounds: RoundSummary[]][] {
  const filterByStatus = (...statuses: OccurrenceStatus[]): RoundSummary[] =>
    rounds.filter((round) => statuses.includes(getRoundStatus(round, now)));
  const pending = filterByStatus('due', 'upcoming');
  return Object.entries({
    [t('care.nextRound')]: pending.slice(0, 1),
    [t('care.missedRounds')]: filterByStatus('overdue'),
    [t('care.laterRounds')]: pending.slice(1),
    [t('care.finished')]: filterByStatus('done', 'skipped'),
  }).filter(([, section]) => section.length > 0);
}

export function RoundsScreen({
  route,
  navigation,
}: ScreenProps<'Rounds'>): ReactElement {
  const { kind } = route.params;
  const now = useNow();
  const today = toLocalDate(now);
  const pickDate = useDatePicker();
  // Null follows the clock past midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const rounds = useLiveQuery(listRounds, kind, date);
  const showDate = (nextDate: LocalDate): void =>
    setPastDate(nextDate < today ? nextDate : null);

  return (
    <Page title={t(`care.${kind}.title`)}>
      <ScrollBody>
        <Stepper
          label={formatRelativeDate(date, now)}
          previousLabel={t('dates.previousDay')}
          nextLabel={t('dates.nextDay')}
          isNextDisabled={date === today}
          onStep={(step) => showDate(addDays(date, step))}
          onPressLabel={async () =>
            showDate((await pickDate(t('common.date'), date)) ?? date)
          }
        />
        <QueryError state={rounds} />
        {listSections(rounds.data ?? [], now).map(([title, section]) => (
          <Stack key={title} gap="sm">
            <Heading title={title} />
            {section.map((round) => (
              <RoundListRow key={round.id} kind={kind} round={round} />
            ))}
          </Stack>
        ))}

        {rounds.data?.length === 0 && (
          <EmptyPrompt
            icon={kind === 'feeding' ? 'barley' : 'pill'}
            message={t(`care.${kind}.empty`)}
          />
        )}
        {kind === 'feeding' && (
          <CommandButton
            command={saveFeedingSchedule}
            icon="plus"
            label={t('care.addSchedule')}
            onPress={() => navigation.navigate('FeedingScheduleForm', {})}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
