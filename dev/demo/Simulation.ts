import type { Repo, RepoJob, TrackedResult } from '../../src/repo/Repo';
import { generateAlerts } from '../../src/services/alerts/generateAlerts';
import type { Answers, Command } from '../../src/services/command';
import type { Instant, LocalDate } from '../../src/types/common';
import type { Elephant } from '../../src/types/elephants';
import type { FenceSection } from '../../src/types/fences';
import type { InventoryItem } from '../../src/types/inventory';
import {
  type Actor,
  type Staff,
  VERIFIED_MANAGER,
} from '../../src/types/staff';
import { toLocalDate } from '../../src/utils/dates';
import type { Random } from './Random';
import type { ReserveSize } from './sizes';

const ANSWERS: Answers = {
  shortage: 'confirm',
  expired: 'confirm',
  deceased: 'confirm',
  passedTimes: 'next',
};

/** The state that the generator carries from one simulated day to the next. */
export class Simulation {
  elephants: Elephant[] = [];
  rangers: Staff[] = [];
  items: InventoryItem[] = [];
  fences: FenceSection[] = [];
  /** Days until the present, at which the simulation ends. */
  remainingDays: number;
  private weighingCount = 0;

  constructor(
    readonly size: ReserveSize,
    readonly random: Random,
    readonly repo: Repo,
    public now: Instant,
  ) {
    this.remainingDays = size.dayCount;
  }

  get today(): LocalDate {
    return toLocalDate(this.now);
  }

  get calves(): Elephant[] {
    return this.elephants.slice(0, this.size.calfCount);
  }

  get wildElephants(): Elephant[] {
    return this.elephants.slice(this.size.calfCount);
  }

  /** Calves are weighed in rotation. */
  takeNextCalfId(): string {
    return this.calves[this.weighingCount++ % this.size.calfCount]?.id ?? '';
  }

  pickRanger(): Actor {
    return {
      id: this.random.pickItem(this.rangers).id,
      role: 'ranger',
      pinState: 'locked',
    };
  }

  /** Runs the app's own command inside the generator's transaction. */
  runCommand<Input, Value>(
    command: Command<Input, Value>,
    input: NoInfer<Input>,
    actor: Actor = VERIFIED_MANAGER,
  ): Promise<Value> {
    return command.execute(
      { repo: this.repo, actor, now: this.now, answers: ANSWERS },
      command.schema.parse(input),
    );
  }

  /**
   * Runs `event` a random number of times, with the mean of a usual reserve's
   * day.
   */
  async repeatEvent(
    usualCount: number,
    event: () => Promise<unknown>,
  ): Promise<void> {
    for (
      let count = this.random.nextCount(usualCount * this.size.activity);
      count > 0;
      count -= 1
    ) {
      await event();
    }
  }

  async runAlertPass(): Promise<void> {
    const runJob = async <Value>(
      job: RepoJob<Value>,
    ): Promise<TrackedResult<Value>> => ({
      value: await job(this.repo),
      tables: [],
    });
    await generateAlerts({ read: runJob, write: runJob }, this.now);
  }
}
