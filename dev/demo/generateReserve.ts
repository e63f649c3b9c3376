import type { Device } from '../../src/device/ports';
import type { RepoDatabase } from '../../src/repo/Repo';
import { listIntervalTimes } from '../../src/rules/carePlans';
import type { RunnerListener } from '../../src/services/CommandRunner';
import { createServices } from '../../src/services/createServices';
import type {
  Instant,
  LocalDate,
  LocalTime,
  ProgressListener,
} from '../../src/types/common';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { splitIntoChunks } from '../../src/utils/collections';
import {
  addDays,
  countDaysBetween,
  getTrailingPeriod,
  listDates,
  toInstant,
  toLocalDate,
} from '../../src/utils/dates';
import {
  simulateRound,
  simulateStockChanges,
  simulateVetVisit,
} from './careEvents';
import { simulateFenceRound, simulatePatrol } from './patrolEvents';
import { Random } from './Random';
import { seedReserve } from './seedReserve';
import { Simulation } from './Simulation';
import { RESERVE_SIZES, type ReserveSize } from './sizes';
import { planShifts, simulateManagerTasks } from './teamEvents';

type DailyEvent = [
  time: LocalTime,
  run: (simulation: Simulation) => Promise<void>,
];

const DAYS_PER_TRANSACTION = 10;
const DEMO_SEED = 7;

const ROUND_EVENTS = listIntervalTimes('06:00', 3).map(
  (dueTime): DailyEvent => [
    dueTime.replace(':00', ':40'),
    (simulation) => simulateRound(simulation, dueTime),
  ],
);
const OTHER_EVENTS: DailyEvent[] = [
  ['07:00', simulateManagerTasks],
  ['07:45', simulateFenceRound],
  ['10:15', simulateVetVisit],
  ['11:30', simulatePatrol],
  ['16:00', simulateStockChanges],
];
const DAILY_EVENTS = [...ROUND_EVENTS, ...OTHER_EVENTS].sort(
  ([first], [second]) => first.localeCompare(second),
);

/** For services that run without screens. A failed alert pass is an error. */
export const STRICT_LISTENER: RunnerListener = {
  onTablesChanged() {},
  onAlertPass(outcome) {
    if (outcome.status === 'failed') {
      throw outcome.error;
    }
  },
};

async function simulateDay(
  simulation: Simulation,
  date: LocalDate,
  present: Instant,
): Promise<void> {
  simulation.remainingDays = countDaysBetween(date, toLocalDate(present));
  simulation.now = toInstant(date);
  await simulation.runAlertPass();
  for (const [time, runEvent] of DAILY_EVENTS.filter(
    ([eventTime]) => toInstant(date, eventTime) <= present,
  )) {
    simulation.now = toInstant(date, time);
    await runEvent(simulation);
    await simulation.runAlertPass();
  }
}

/**
 * Fills an empty database with `size.dayCount` days of records that end at
 * `present`.
 */
export async function generateReserve(
  database: RepoDatabase,
  size: ReserveSize,
  seed: number,
  present: Instant,
  onProgress?: ProgressListener,
): Promise<void> {
  const period = getTrailingPeriod(toLocalDate(present), size.dayCount);
  const { value: simulation } = await database.write(async (repo) => {
    const initialState = new Simulation(
      size,
      new Random(seed),
      repo,
      toInstant(addDays(period.from, -1), '23:00'),
    );
    await seedReserve(initialState);
    await planShifts(initialState);
    return initialState;
  });
  for (const dates of splitIntoChunks(
    listDates(period),
    DAYS_PER_TRANSACTION,
  )) {
    onProgress?.(1 - simulation.remainingDays / size.dayCount);
    await database.write(async () => {
      for (const date of dates) {
        await simulateDay(simulation, date, present);
      }
    });
  }
}

/** Builds the demo unless the device holds a complete one. */
export async function ensureDemoReserve(
  device: Device,
  onProgress: ProgressListener,
): Promise<void> {
  if (await device.settings.getItem('isDemoComplete')) {
    return;
  }
  const { storage, database } = createServices(device, STRICT_LISTENER);
  await storage.commitErase(VERIFIED_MANAGER);
  await storage.open();
  await generateReserve(
    database,
    RESERVE_SIZES.demo,
    DEMO_SEED,
    device.clock.getNow(),
    onProgress,
  );
  await database.close();
  await device.settings.setItem('isDemoComplete', 'true');
}
