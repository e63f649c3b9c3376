import { makeAutoObservable } from 'mobx';
import type { ClockProblem } from '../rules/clock';
import type {
  AlertPassOutcome,
  RunnerListener,
} from '../services/CommandRunner';
import { describeError } from '../services/describeError';

export interface ReadDependencies {
  /** The store's revision from before the read. */
  revision: number;
  tables: readonly string[];
  readsClock: boolean;
}

/** Remembers what changed, so that live queries know when to read again. */
export class ChangeStore implements RunnerListener {
  /** Increases with every change. */
  revision = 0;
  /** The revision at which the minute last turned. */
  clockRevision = 0;
  clockProblem: ClockProblem | null = null;
  alertPassError: string | null = null;
  private readonly tableRevisions = new Map<string, number>();

  constructor() {
    makeAutoObservable(this);
  }

  isOutdated({ revision, tables, readsClock }: ReadDependencies): boolean {
    return (
      (readsClock && this.clockRevision > revision) ||
      tables.some((table) => (this.tableRevisions.get(table) ?? 0) > revision)
    );
  }

  onTablesChanged(tables: readonly string[]): void {
    this.revision += 1;
    tables.forEach((table) => this.tableRevisions.set(table, this.revision));
  }

  onClockTick(): void {
    this.revision += 1;
    this.clockRevision = this.revision;
  }

  onAlertPass(outcome: AlertPassOutcome): void {
    this.clockProblem =
      outcome.status === 'finished' ? outcome.clockProblem : null;
    this.alertPassError =
      outcome.status === 'failed' ? describeError(outcome.error) : null;
  }
}
