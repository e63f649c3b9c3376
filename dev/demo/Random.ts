/** A seeded Lehmer generator. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = ((Math.abs(seed) * 1_000_003) % 2_147_483_646) + 1;
  }

  /** From 0 up to, and excluding, 1. */
  nextFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  /** Both bounds are included. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  /** A whole number whose mean is `mean`. */
  nextCount(mean: number): number {
    return Math.floor(mean + this.nextFraction());
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new Error('pickItem needs a non-empty array');
    }
    return item;
  }
}
