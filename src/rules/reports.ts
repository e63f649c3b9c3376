import { z } from 'zod';
import { t } from '../i18n';
import type { LocalDate, Period } from '../types/common';
import type { HealthStatus, Sex } from '../types/elephants';
import type {
  DatedFeedingCounts,
  FeedingCounts,
  PopulationCount,
} from '../types/reports';
import { groupBy, listUnique, sumBy } from '../utils/collections';
import { countDaysBetween, getWeekStart, listDates } from '../utils/dates';
import { getAgeYears } from './elephants';
import { localDate } from './fields';

/** The lower bound, in years, of each band of the age pyramid. */
const AGE_BAND_STARTS = [0, 5, 10, 15, 20, 35, 50];

export type Granularity = 'day' | 'week' | 'month';
type HealthGroup = HealthStatus | 'deceased' | 'relocated';

export interface AgeBand extends Record<Sex, number> {
  /** Null for the band of unknown ages. */
  minAge: number | null;
  /** Null for the last band too. */
  maxAge: number | null;
}

export const periodSchema = z
  .object({ from: localDate, to: localDate })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: t('reports.reversedPeriod'),
  });

/** A whole percentage, or null with nothing to divide by. */
export function getPercentage(part: number, total: number): number | null {
  return total === 0 ? null : Math.round((part * 100) / total);
}

export function sumFeedingCounts(
  counts: readonly FeedingCounts[],
): FeedingCounts {
  return {
    done: sumBy(counts, ({ done }) => done),
    skipped: sumBy(counts, ({ skipped }) => skipped),
    overdue: sumBy(counts, ({ overdue }) => overdue),
  };
}

export function getGranularity({ from, to }: Period): Granularity {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= 31) {
    return 'day';
  }
  return dayCount <= 182 ? 'week' : 'month';
}

const BUCKET_STARTS: Record<Granularity, (date: LocalDate) => LocalDate> = {
  day: (date) => date,
  week: getWeekStart,
  month: (date) => `${date.slice(0, 7)}-01`,
};

/**
 * One entry per day, week or month, dated by its first day inside the period.
 * A long period is trimmed to the months that have data.
 */
export function bucketFeedingCounts(
  days: readonly DatedFeedingCounts[],
  period: Period,
): DatedFeedingCounts[] {
  const granularity = getGranularity(period);
  const getBucketDate = (date: LocalDate): LocalDate => {
    const start = BUCKET_STARTS[granularity](date);
    return start < period.from ? period.from : start;
  };
  const range =
    granularity === 'month'
      ? { from: days[0]?.date ?? period.to, to: days.at(-1)?.date ?? period.to }
      : period;
  const daysByBucket = groupBy(days, ({ date }) => getBucketDate(date));
  return listUnique(listDates(range).map(getBucketDate)).map((date) => ({
    date,
    ...sumFeedingCounts(daysByBucket.get(date) ?? []),
  }));
}

/** Deceased and relocated elephants are groups of their own. */
export function countHealthGroup(
  population: readonly PopulationCount[],
  group: HealthGroup,
): number {
  return sumBy(population, ({ lifeStatus, healthStatus, count }) =>
    (lifeStatus === 'active' ? healthStatus : lifeStatus) === group ? count : 0,
  );
}

/**
 * Active elephants by age and sex, youngest first, then those of unknown age.
 */
export function listAgeBands(
  population: readonly PopulationCount[],
  today: LocalDate,
): AgeBand[] {
  const bands = [...AGE_BAND_STARTS, null].map((minAge, index): AgeBand => {
    const nextStart = AGE_BAND_STARTS[index + 1];
    return {
      minAge,
      maxAge: nextStart ? nextStart - 1 : null,
      F: 0,
      M: 0,
      unknown: 0,
    };
  });
  for (const cohort of population.filter(
    ({ lifeStatus }) => lifeStatus === 'active',
  )) {
    const age = getAgeYears(cohort, today);
    const band =
      age === null
        ? bands.at(-1)
        : bands.find(({ maxAge }) => age <= (maxAge ?? Infinity));
    if (band) {
      band[cohort.sex] += cohort.count;
    }
  }
  return bands;
}
