import type { ClockPort } from '../ports';

declare const performance: { now(): number };

export const nativeClock: ClockPort = {
  getNow: () => new Date().toISOString(),
  // Unlike a browser, React Native counts from system boot. The count pauses in
  // deep sleep.
  getUptimeMs: () => performance.now(),
};
