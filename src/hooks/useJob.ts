import { useEffect, useRef, useState } from 'react';
import {
  type JobControl,
  JobCancelledError,
} from '../services/ProgressReporter';
import { useAppStores } from './useAppStores';

export interface Job {
  /** A whole percentage, or null while no job runs. */
  percent: number | null;
  /**
   * Resolves to null, after telling the user, if the job fails or is cancelled.
   */
  run<Value>(
    job: (control: JobControl) => Promise<Value>,
  ): Promise<Value | null>;
  cancel(): void;
}

/** Tracks one long job. Leaving the screen cancels it. */
export function useJob(messages: {
  failureTitle: string;
  cancelled: string;
}): Job {
  const { dialogs, notices } = useAppStores();
  const [percent, setPercent] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function runJob<Value>(
    job: (control: JobControl) => Promise<Value>,
  ): Promise<Value | null> {
    controller.current = new AbortController();
    setPercent(0);
    try {
      return await job({
        signal: controller.current.signal,
        onProgress: (fraction) => setPercent(Math.round(fraction * 100)),
      });
    } catch (error) {
      if (error instanceof JobCancelledError) {
        notices.show(messages.cancelled);
      } else {
        void dialogs.showError(error, messages.failureTitle);
      }
      return null;
    } finally {
      setPercent(null);
    }
  }

  return { percent, run: runJob, cancel: () => controller.current?.abort() };
}
