import { formatPercentage } from '../../src/i18n/format';
import { toFieldErrors } from '../../src/rules/fields';
import {
  bucketFeedingCounts,
  getGranularity,
  getPercentage,
  periodSchema,
} from '../../src/rules/reports';
import { getTrailingPeriod } from '../../src/utils/dates';

function toDoneCounts(...dates) {
  return dates.map((date) => ({ date, done: 1, skipped: 0, overdue: 0 }));
}

test('7 days are today and the six before', () => {
  expect(getTrailingPeriod('2027-01-04', 7)).toEqual({
    from: '2026-12-29',
    to: '2027-01-04',
  });
});

test('a reversed period is refused at its end', () => {
  const { error } = periodSchema.safeParse({
    from: '2027-01-04',
    to: '2027-01-03',
  });

  expect(toFieldErrors(error)).toEqual({
    to: 'The end cannot be before the start',
  });
});

test.each([
  [1, 3, '33%'],
  [2, 3, '67%'],
  [0, 5, '0%'],
  [0, 0, '—'],
])('%d of %d shows as %s', (part, total, expected) => {
  expect(formatPercentage(getPercentage(part, total))).toBe(expected);
});

test.each([
  [7, 'day'],
  [30, 'day'],
  [90, 'week'],
  [365, 'month'],
])('%d days are grouped by %s', (dayCount, expected) => {
  expect(getGranularity(getTrailingPeriod('2027-01-04', dayCount))).toBe(
    expected,
  );
});

test('weeks start on Monday, and the first starts with the period', () => {
  const buckets = bucketFeedingCounts(
    toDoneCounts('2027-01-06', '2027-01-10', '2027-01-11'),
    { from: '2027-01-06', to: '2027-04-05' },
  );

  expect(buckets.slice(0, 3)).toMatchObject([
    { date: '2027-01-06', done: 2 },
    { date: '2027-01-11', done: 1 },
    { date: '2027-01-18', done: 0 },
  ]);
});

test('months run from the first with data to the last, gaps included', () => {
  const buckets = bucketFeedingCounts(
    toDoneCounts('2026-11-30', '2027-01-01', '2027-01-31'),
    { from: '2000-01-01', to: '2027-06-30' },
  );

  expect(buckets).toMatchObject([
    { date: '2026-11-01', done: 1 },
    { date: '2026-12-01', done: 0 },
    { date: '2027-01-01', done: 2 },
  ]);
});
