import type { IdentityRecord } from '../types/elephants';
import { sumBy } from '../utils/collections';
import {
  parseSeekCode,
  SEEK_ATTRIBUTES,
  SEEK_VALUES,
  type SeekAttribute,
  type SeekMarks,
} from './seek';

/** Assumed shares of wrong attributes. The ranking is not sensitive to them. */
const OBSERVATION_ERROR_RATE = 0.12;
const RECORD_ERROR_RATE = 0.04;

export interface Candidate {
  id: string;
  marks: SeekMarks;
}

export interface RankedCandidate extends Candidate {
  /** The chance that this is the animal, if it is one of the candidates. */
  probability: number;
}

export type MarkComparison = Record<
  'matching' | 'differing' | 'unrecorded',
  SeekAttribute[]
>;

const SEEK_SEXES = { F: 'C', M: 'B', unknown: undefined };

function getSeekDecade(birthYear: number | null): string | undefined {
  return birthYear === null
    ? undefined
    : SEEK_VALUES.decade[Math.max(0, Math.floor((birthYear - 1960) / 10))];
}

/** The profile's sex and birth year take precedence over those in the code. */
export function toCandidate({
  id,
  sex,
  birthYear,
  seekCode,
}: IdentityRecord): Candidate {
  const marks = parseSeekCode(seekCode).marks ?? {};
  marks.sex = SEEK_SEXES[sex] ?? marks.sex;
  marks.decade = getSeekDecade(birthYear) ?? marks.decade;
  return { id, marks };
}

/** Each value's share among the candidates, with add-one smoothing. */
function estimateFrequencies(
  candidates: readonly Candidate[],
  attribute: SeekAttribute,
): [value: string, frequency: number][] {
  const counts = new Map<string, number>(
    SEEK_VALUES[attribute].map((value) => [value, 1]),
  );
  for (const { marks } of candidates) {
    const value = marks[attribute];
    if (value !== undefined) {
      counts.set(value, (counts.get(value) ?? 0) + 1);
    }
  }
  const total = sumBy([...counts.values()], (count) => count);
  return [...counts].map(([value, count]) => [value, count / total]);
}

/**
 * P(observed | recorded) for each recorded value, summed over the true value.
 * The key `undefined` is an unrecorded attribute, which scores as the average animal.
 */
function buildLikelihoods(
  candidates: readonly Candidate[],
  attribute: SeekAttribute,
  observed: string,
): Map<string | undefined, number> {
  const frequencies = estimateFrequencies(candidates, attribute);
  const getReportProbability = (
    reported: string | undefined,
    actual: string,
    errorRate: number,
  ): number => {
    if (reported === undefined) {
      return 1;
    }
    return reported === actual
      ? 1 - errorRate
      : errorRate / (frequencies.length - 1);
  };
  return new Map(
    [...SEEK_VALUES[attribute], undefined].map((recorded) => {
      const weights = frequencies.map(([actual, frequency]) => ({
        actual,
        weight:
          frequency * getReportProbability(recorded, actual, RECORD_ERROR_RATE),
      }));
      const joint = sumBy(
        weights,
        ({ actual, weight }) =>
          weight *
          getReportProbability(observed, actual, OBSERVATION_ERROR_RATE),
      );
      return [recorded, joint / sumBy(weights, ({ weight }) => weight)];
    }),
  );
}

/** Ranks every candidate by likelihood. A mismatch lowers a rank and never excludes. */
export function rankCandidates(
  candidates: readonly Candidate[],
  observation: SeekMarks,
): RankedCandidate[] {
  const ranked = candidates.map(({ id, marks }) => ({
    id,
    marks,
    probability: 1,
  }));
  for (const attribute of SEEK_ATTRIBUTES) {
    const observed = observation[attribute];
    if (observed !== undefined) {
      const likelihoods = buildLikelihoods(candidates, attribute, observed);
      for (const candidate of ranked) {
        candidate.probability *=
          likelihoods.get(candidate.marks[attribute]) ?? 0;
      }
    }
  }
  const total = sumBy(ranked, ({ probability }) => probability);
  for (const candidate of ranked) {
    candidate.probability /= total;
  }
  return ranked.sort((first, second) => second.probability - first.probability);
}

export function compareMarks(
  observation: SeekMarks,
  recorded: SeekMarks,
): MarkComparison {
  const observed = SEEK_ATTRIBUTES.filter(
    (attribute) => observation[attribute] !== undefined,
  );
  const comparable = observed.filter(
    (attribute) => recorded[attribute] !== undefined,
  );
  return {
    matching: comparable.filter(
      (attribute) => recorded[attribute] === observation[attribute],
    ),
    differing: comparable.filter(
      (attribute) => recorded[attribute] !== observation[attribute],
    ),
    unrecorded: observed.filter(
      (attribute) => recorded[attribute] === undefined,
    ),
  };
}
