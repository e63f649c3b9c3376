import {
  canUndoOccurrence,
  getDueWindow,
  toRoundId,
} from '../../rules/occurrences';
import type {
  CareKind,
  DailyIntake,
  FeedingSchedule,
  FeedingScheduleRow,
  OccurrenceRow,
  RoundItemTotal,
  RoundKey,
  RoundSummary,
  TreatmentCourse,
  TreatmentCourseRow,
} from '../../types/care';
import type { LocalDate, Page, PageRequest } from '../../types/common';
import {
  addDays,
  getTrailingPeriod,
  toInstant,
  toLocalDate,
} from '../../utils/dates';
import type { QueryContext } from '../command';
import { getOccurrenceRepo } from './catchUp';

export const INTAKE_CHART_DAYS = 14;
const FINISHED_COURSE_DISPLAY_DAYS = 90;

interface RoundOverview {
  totals: RoundItemTotal[];
  canUndo: boolean;
}

/** Today's list also holds the unfinished rounds of the last 24 hours. */
export async function listRounds(
  { repo, now }: QueryContext,
  kind: CareKind,
  date: LocalDate,
): Promise<RoundSummary[]> {
  const occurrences = getOccurrenceRepo(repo, kind);
  if (date !== toLocalDate(now)) {
    return occurrences.listRounds({ from: date, to: date });
  }
  const { start } = getDueWindow(now);
  const rounds = await occurrences.listRounds({
    from: toLocalDate(start),
    to: date,
  });
  return rounds.filter(
    ({ id, dueDate, pendingCount }) =>
      dueDate === date || (pendingCount > 0 && id >= toRoundId(start)),
  );
}

export async function getRoundOverview(
  { repo, actor, now }: QueryContext,
  kind: CareKind,
  round: RoundKey,
): Promise<RoundOverview> {
  const occurrences = getOccurrenceRepo(repo, kind);
  const authors = await occurrences.listRoundAuthors(round);
  return {
    totals: await occurrences.listRoundTotals(round),
    canUndo: authors.some((entry) => canUndoOccurrence(actor, entry, now)),
  };
}

export function listRoundOccurrences(
  { repo }: QueryContext,
  request: PageRequest,
  kind: CareKind,
  round: RoundKey,
): Promise<Page<OccurrenceRow>> {
  return getOccurrenceRepo(repo, kind).listRoundPage(round, request);
}

export function findOccurrence(
  { repo }: QueryContext,
  kind: CareKind,
  id: string,
): Promise<OccurrenceRow | null> {
  return getOccurrenceRepo(repo, kind).findRow(id);
}

export function listFeedingLog(
  { repo }: QueryContext,
  request: PageRequest,
  elephantId: string,
): Promise<Page<OccurrenceRow>> {
  return repo.feedingLogs.listHistory(elephantId, request);
}

export function listDailyIntake(
  { repo, now }: QueryContext,
  elephantId: string,
): Promise<DailyIntake[]> {
  const { from } = getTrailingPeriod(toLocalDate(now), INTAKE_CHART_DAYS);
  return repo.feedingLogs.listDailyIntake(elephantId, toInstant(from));
}

export function listFeedingSchedules(
  { repo }: QueryContext,
  elephantId: string,
): Promise<FeedingScheduleRow[]> {
  return repo.feedingSchedules.listByElephants([elephantId]);
}

export function findFeedingSchedule(
  { repo }: QueryContext,
  id: string,
): Promise<FeedingSchedule | null> {
  return repo.feedingSchedules.find(id);
}

export function listTreatmentCourses(
  { repo, now }: QueryContext,
  elephantId: string,
): Promise<TreatmentCourseRow[]> {
  return repo.treatmentCourses.listByElephant(
    elephantId,
    addDays(toLocalDate(now), -FINISHED_COURSE_DISPLAY_DAYS),
  );
}

export function findTreatmentCourse(
  { repo }: QueryContext,
  id: string,
): Promise<TreatmentCourse | null> {
  return repo.treatmentCourses.find(id);
}
