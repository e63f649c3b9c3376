import dayjs from 'dayjs';
import type {
  Instant,
  Interval,
  LocalDate,
  Period,
  Thousandths,
} from '../types/common';
import {
  countDaysBetween,
  getYear,
  toLocalDate,
  toLocalTime,
} from '../utils/dates';
import { t } from '.';

/**
 * Groups thousands with a narrow space, which no reader takes for a decimal
 * mark.
 */
export function formatNumber(value: number): string {
  const [whole = '', fraction] = String(value).split('.');
  const grouped =
    Math.abs(value) < 10_000
      ? whole
      : whole.replace(/\B(?=(\d{3})+$)/g, '\u202f');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export function formatQuantity(qty: Thousandths, unit: string): string {
  return `${formatNumber(Math.round(qty) / 1000)} ${unit}`;
}

/** A rate with nothing to divide by shows a dash. */
export function formatPercentage(percent: number | null): string {
  return percent === null ? '—' : `${percent}%`;
}

const formattedDates = new Map<string, string>();

/**
 * Cached, because the rows of a list repeat a few dates and dayjs is slow on
 * Hermes.
 */
function formatWithPattern(date: LocalDate, pattern: string): string {
  const key = date + pattern;
  const text = formattedDates.get(key) ?? dayjs(date).format(pattern);
  formattedDates.set(key, text);
  return text;
}

export function formatDate(date: LocalDate): string {
  return formatWithPattern(date, 'D MMM YYYY');
}

export function formatShortDate(date: LocalDate): string {
  return formatWithPattern(date, 'D MMM');
}

export function formatPeriod({ from, to }: Period): string {
  const start =
    getYear(from) === getYear(to) ? formatShortDate(from) : formatDate(from);
  return `${start} – ${formatDate(to)}`;
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number): string {
  return dayjs().day(weekday).format('ddd');
}

export function formatRelativeDate(date: LocalDate, now: Instant): string {
  const today = toLocalDate(now);
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return getYear(date) === getYear(today)
        ? formatWithPattern(date, 'ddd D MMM')
        : formatDate(date);
  }
}

export function formatDateTime(instant: Instant, now: Instant): string {
  return `${formatRelativeDate(toLocalDate(instant), now)}, ${toLocalTime(instant)}`;
}

export function formatTimeOrDate(instant: Instant, today: LocalDate): string {
  const date = toLocalDate(instant);
  return date === today ? toLocalTime(instant) : formatShortDate(date);
}

export function formatInterval({ start, end }: Interval, now: Instant): string {
  const isSameDay = toLocalDate(start) === toLocalDate(end);
  return `${formatDateTime(start, now)} – ${isSameDay ? toLocalTime(end) : formatDateTime(end, now)}`;
}

/** One bulleted line per item, cut off with a count after `limit` lines. */
export function formatList<Item>(
  items: readonly Item[],
  formatItem: (item: Item) => string,
  limit = 30,
): string {
  const lines = items.slice(0, limit).map((item) => `• ${formatItem(item)}`);
  if (items.length > limit) {
    lines.push(t('common.andMore', { count: items.length - limit }));
  }
  return lines.join('\n');
}
