import type { ConventionQuestion, Conventions } from './types';

type ConventionKey = keyof Conventions;

/** What a cell means under one convention. */
export interface Reading<Value> {
  convention: NonNullable<Conventions[ConventionKey]>;
  value: Value;
}

/**
 * Chooses between the two readings of cells such as 03/04/2027 and 3,500. A
 * cell with a single reading is evidence for its convention. Without consistent
 * evidence, the user is asked once.
 */
export class ConventionResolver {
  private readonly evidence = new Map<ConventionKey, Set<string>>();
  private readonly ambiguities = new Map<ConventionKey, ConventionQuestion>();

  constructor(private readonly answers: Conventions) {}

  /**
   * True once a cell had two readings, which later evidence may have decided.
   */
  get hasAmbiguity(): boolean {
    return this.ambiguities.size > 0;
  }

  /**
   * Returns null if no reading has a value, and the first reading while
   * undecided.
   */
  chooseReading<Value extends string | number>(
    key: ConventionKey,
    text: string,
    readings: Reading<Value | null>[],
    formatValue: (value: Value) => string,
  ): Value | null {
    const [first, second] = readings.filter(
      (reading): reading is Reading<Value> => reading.value !== null,
    );
    if (first && !second) {
      const conventions = this.evidence.get(key) ?? new Set<string>();
      this.evidence.set(key, conventions.add(first.convention));
    }
    if (!first || !second || first.value === second.value) {
      return first?.value ?? null;
    }
    if (!this.ambiguities.has(key)) {
      const options = [first, second].map(({ convention, value }) => ({
        value: convention,
        label: formatValue(value),
      }));
      this.ambiguities.set(key, { key, example: text, options });
    }
    const convention = this.inferConvention(key) ?? this.answers[key];
    return convention === second.convention ? second.value : first.value;
  }

  listQuestions(): ConventionQuestion[] {
    return [...this.ambiguities.values()].filter(
      ({ key }) => this.inferConvention(key) === undefined,
    );
  }

  private inferConvention(key: ConventionKey): string | undefined {
    const conventions = [...(this.evidence.get(key) ?? [])];
    return conventions.length === 1 ? conventions[0] : undefined;
  }
}
