import type { ProgressListener } from '../types/common';
import { yieldToEventLoop } from '../utils/async';

const MAX_BLOCKING_MS = 12;

export interface JobControl {
  onProgress?: ProgressListener;
  signal?: Pick<AbortSignal, 'aborted'>;
}

export class JobCancelledError extends Error {}

/**
 * Lets a long job report progress, keep the screen responsive and be cancelled.
 */
export class ProgressReporter {
  private lastYieldMs = Date.now();

  constructor(private readonly control: JobControl) {}

  /**
   * Call between steps. Throws `JobCancelledError` once the signal is aborted.
   */
  async reportProgress(fraction: number): Promise<void> {
    this.control.onProgress?.(fraction);
    if (Math.abs(Date.now() - this.lastYieldMs) >= MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      this.lastYieldMs = Date.now();
    }
    if (this.control.signal?.aborted) {
      throw new JobCancelledError(`Job cancelled at fraction=${fraction}`);
    }
  }
}
