/** Runs asynchronous jobs one at a time, in the order of submission. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(job);
    // The caller receives the rejection through `result`.
    this.tail = result.catch(() => undefined);
    return result;
  }
}

/** Lets pending touches and rendering run during a long job. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
