import { getOverdueCutoff } from '../../rules/occurrences';
import {
  bucketFeedingCounts,
  getPercentage,
  sumFeedingCounts,
} from '../../rules/reports';
import type { Period } from '../../types/common';
import type {
  DatedFeedingCounts,
  FeedingCounts,
  IncidentCount,
  ItemConsumption,
  PopulationCount,
  TaskCounts,
  VitalCounts,
} from '../../types/reports';
import { toInterval } from '../../utils/dates';
import type { QueryContext } from '../command';

interface CompletionRate {
  total: number;
  percent: number | null;
}

export interface Report {
  period: Period;
  population: PopulationCount[];
  incidents: IncidentCount[];
  feedings: FeedingCounts & CompletionRate;
  feedingBuckets: DatedFeedingCounts[];
  tasks: TaskCounts & CompletionRate;
  consumption: ItemConsumption[];
  vitalCounts: VitalCounts;
}

function getCompletionRate(done: number, total: number): CompletionRate {
  return { total, percent: getPercentage(done, total) };
}

export async function getReport(
  { repo: { reports }, now }: QueryContext,
  period: Period,
): Promise<Report> {
  const interval = toInterval(period);
  const feedingDays = await reports.countFeedingsByDate(
    period,
    getOverdueCutoff(now),
  );
  const feedings = sumFeedingCounts(feedingDays);
  const tasks = await reports.countTasks(interval, now);
  return {
    period,
    population: await reports.countPopulation(),
    incidents: await reports.countIncidents(interval),
    feedings: {
      ...feedings,
      ...getCompletionRate(
        feedings.done,
        feedings.done + feedings.skipped + feedings.overdue,
      ),
    },
    feedingBuckets: bucketFeedingCounts(feedingDays, period),
    tasks: {
      ...tasks,
      ...getCompletionRate(
        tasks.done,
        tasks.done + tasks.overdue + tasks.upcoming,
      ),
    },
    consumption: await reports.listConsumption(interval),
    vitalCounts: await reports.countVitalEvents(period),
  };
}
