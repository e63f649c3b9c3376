import type { LocalDate, NamedRecord, Thousandths } from './common';
import type { HealthStatus, LifeStatus, Sex } from './elephants';
import type { IncidentType, Severity } from './incidents';

export interface PopulationCount {
  lifeStatus: LifeStatus;
  healthStatus: HealthStatus;
  sex: Sex;
  birthYear: number | null;
  count: number;
}

export interface IncidentCount {
  type: IncidentType;
  severity: Severity;
  count: number;
}

export interface FeedingCounts {
  done: number;
  skipped: number;
  overdue: number;
}

export interface DatedFeedingCounts extends FeedingCounts {
  date: LocalDate;
}

export interface TaskCounts {
  done: number;
  overdue: number;
  upcoming: number;
}

export interface ItemConsumption extends NamedRecord {
  unit: string;
  usedQty: Thousandths;
  lostQty: Thousandths;
}

export interface VitalCounts {
  birthCount: number;
  deathCount: number;
  carcassCount: number;
  illegalKillCount: number;
}
