import type {
  Instant,
  Interval,
  LocalDate,
  LocalTime,
  Period,
} from '../types/common';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Weekday numbers in display order, from Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

// The conversions run once per list row, where dayjs is too slow on Hermes.

export function toLocalDate(instant: Instant | Date): LocalDate {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function toLocalTime(instant: Instant): LocalTime {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

export function addMilliseconds(
  instant: Instant,
  milliseconds: number,
): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function getElapsedMs(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

function buildDate(date: LocalDate, time: LocalTime, dayOffset: number): Date {
  return new Date(
    getYear(date),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)) + dayOffset,
    Number(time.slice(0, 2)),
    Number(time.slice(3)),
  );
}

/** A time that daylight saving skips resolves to the hour after it. */
export function toInstant(date: LocalDate, time: LocalTime = '00:00'): Instant {
  return buildDate(date, time, 0).toISOString();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(buildDate(date, '12:00', dayCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  // Date-only strings parse as UTC, where every day has 24 hours.
  return getElapsedMs(from, to) / DAY_MS;
}

export function listDates({ from, to }: Period): LocalDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Weeks start on Monday. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

export function getWeekPeriod(weekStart: LocalDate): Period {
  return { from: weekStart, to: addDays(weekStart, 6) };
}

/** The `dayCount` days that end with `to`. */
export function getTrailingPeriod(to: LocalDate, dayCount: number): Period {
  return { from: addDays(to, 1 - dayCount), to };
}

export function toInterval({ from, to }: Period): Interval {
  return { start: toInstant(from), end: toInstant(addDays(to, 1)) };
}

/** Rejects dates such as 31 February, which `Date` would read as March. */
export function isValidLocalDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && addDays(text, 0) === text;
}
