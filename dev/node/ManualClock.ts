import type { ClockPort } from '../../src/device/ports';
import type { Instant } from '../../src/types/common';
import { addMilliseconds, HOUR_MS } from '../../src/utils/dates';

export class ManualClock implements ClockPort {
  uptimeMs = HOUR_MS;

  /** Assigning `now` is a clock change, which leaves the uptime as it is. */
  constructor(public now: Instant) {}

  getNow(): Instant {
    return this.now;
  }

  getUptimeMs(): number {
    return this.uptimeMs;
  }

  advance(milliseconds: number): void {
    this.now = addMilliseconds(this.now, milliseconds);
    this.uptimeMs += milliseconds;
  }
}
