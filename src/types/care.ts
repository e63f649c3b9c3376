import type {
  Entity,
  Instant,
  Interval,
  LocalDate,
  LocalTime,
  Thousandths,
} from './common';

/** Feedings and doses share one model: a plan that generates occurrences. */
export const CARE_KINDS = ['feeding', 'dose'] as const;
export type CareKind = (typeof CARE_KINDS)[number];

export const DUNG_TYPES = ['normal', 'loose', 'diarrhoea', 'none'] as const;
type DungType = (typeof DUNG_TYPES)[number];

export const INTAKE_PERCENTS = [100, 75, 50, 25, 0] as const;
type IntakePercent = (typeof INTAKE_PERCENTS)[number];

export interface CarePlan extends Entity {
  elephantId: string;
  itemId: string;
  qty: Thousandths;
  times: LocalTime[];
  active: boolean;
}

export interface FeedingSchedule extends CarePlan {
  /** 0 is Sunday. */
  days: number[];
  deleted: boolean;
}

export interface TreatmentCourse extends CarePlan {
  medicalRecordId: string | null;
  startDate: LocalDate;
  dayCount: number;
  lastDoseDate: LocalDate;
  lastDoseTime: LocalTime;
}

interface ItemLabel {
  itemName: string;
  unit: string;
}

export type FeedingScheduleRow = FeedingSchedule & ItemLabel;

export interface TreatmentCourseRow extends TreatmentCourse, ItemLabel {
  givenCount: number;
}

/** Identifies a round: all occurrences due at one local date and time. */
export interface RoundKey {
  dueDate: LocalDate;
  dueTime: LocalTime;
}

export interface TimeSlot extends RoundKey {
  dueAt: Instant;
  weekday: number;
}

/**
 * One planned feeding (a FeedingLog row) or dose. The id is
 * `<dueDate>T<dueTime>/<scheduleId>`, so it is unique and sorts by due time.
 */
export interface Occurrence extends Entity, RoundKey {
  scheduleId: string;
  elephantId: string;
  itemId: string;
  qty: Thousandths;
  dueAt: Instant;
  doneAt: Instant | null;
  skipped: boolean;
  byId: string | null;
  /** When it was marked done or skipped. Null while it is pending. */
  loggedAt: Instant | null;
}

export interface FeedingObservation {
  eatenPercent: IntakePercent | null;
  dung: DungType | null;
}

export type FeedingLog = Occurrence & FeedingObservation;

export interface OccurrenceRow
  extends Occurrence, ItemLabel, Partial<FeedingObservation> {
  elephantName: string;
  byName: string | null;
}

export interface RoundSummary extends Entity, RoundKey {
  dueAt: Instant;
  totalCount: number;
  doneCount: number;
  pendingCount: number;
}

/** How much of one item a round needs. */
export interface RoundItemTotal extends ItemLabel {
  itemId: string;
  totalCount: number;
  pendingCount: number;
  pendingQty: Thousandths;
  stockQty: Thousandths;
}

export interface DailyIntake {
  date: LocalDate;
  eatenPercent: number;
}

export interface FeedingConcern extends FeedingLog {
  elephantName: string;
}

/** Each field narrows the scope, so an empty object means every plan. */
export interface PlanScope {
  planIds?: readonly string[];
  elephantIds?: readonly string[];
}

/**
 * The occurrences that count as today's, and the point up to which they are
 * overdue.
 */
export interface DueWindow extends Interval {
  overdueAt: Instant;
}
