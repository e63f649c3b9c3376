import type { AlertCutoffs } from '../types/alerts';
import type { Instant } from '../types/common';
import { addDays, toLocalDate } from '../utils/dates';
import { EXPIRY_WARNING_DAYS } from './inventory';
import { getOverdueCutoff } from './occurrences';

export function getAlertCutoffs(now: Instant): AlertCutoffs {
  const today = toLocalDate(now);
  return {
    now,
    today,
    overdueAt: getOverdueCutoff(now),
    expiryDate: addDays(today, EXPIRY_WARNING_DAYS),
  };
}
