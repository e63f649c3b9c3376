import type { IdentityRecord } from '../types/elephants';
import { sumBy } from '../utils/collections';
import {
  SEEK_ATTRIBUTES,
  SEEK_VALUES,
  type SeekAttribute,
  type SeekMarks,
} from './seek';

/** Assumed shares of wrong attributes. The ranking is not sensitive to them. */
const OBSERVATION_ERROR_RATE = 0.12;
const RECORD_ERROR_RATE = 0.04;

/**
 * The assumed share of sightings that name an ear's second tear or hole first.
 */
const SWAPPED_ORDER_RATE = 0.1;

const EAR_MARK_PAIRS: [main: SeekAttribute, second: SeekAttribute][] = [
  ['rightTear', 'rightSecondTear'],
  ['rightHole', 'rightSecondHole'],
  ['leftTear', 'leftSecondTear'],
  ['leftHole', 'leftSecondHole'],
];
const UNPAIRED_ATTRIBUTES = SEEK_ATTRIBUTES.filter(
  (attribute) => !EAR_MARK_PAIRS.flat().includes(attribute),
);

/** P(part of the observation | an elephant's recorded marks). */
type Likelihood = (recorded: SeekMarks) => number;

export interface Candidate {
  id: string;
  marks: SeekMarks;
}

interface RankedCandidate extends Candidate {
  /** The chance that this is the animal, if it is one of the candidates. */
  probability: number;
}

type MarkComparison = Record<
  'matching' | 'differing' | 'unrecorded',
  SeekAttribute[]
>;

const SEEK_SEXES = { F: 'C', M: 'B', unknown: undefined };

function isEarPosition(value: string | undefined): boolean {
  return value !== undefined && value !== '0';
}

function getSeekDecade(birthYear: number | null): string | undefined {
  return birthYear === null
    ? undefined
    : SEEK_VALUES.decade[Math.max(0, Math.floor((birthYear - 1960) / 10))];
}

/**
 * A stored code has the layout of `B80T11E7080-3040X00S000`, so each of a
 * reserve's thousands is read by index and without validation.
 */
function readStoredCode(code: string): SeekMarks {
  const readValue = (index: number, length = 1): string | undefined =>
    code === '' || code[index] === '_'
      ? undefined
      : code.slice(index, index + length);
  return {
    sex: readValue(0),
    decade: readValue(1, 2),
    rightTusk: readValue(4),
    leftTusk: readValue(5),
    rightTear: readValue(7),
    rightHole: readValue(8),
    rightSecondTear: readValue(9),
    rightSecondHole: readValue(10),
    leftTear: readValue(12),
    leftHole: readValue(13),
    leftSecondTear: readValue(14),
    leftSecondHole: readValue(15),
    rightExtreme: readValue(17),
    leftExtreme: readValue(18),
    rightSpecial: readValue(20),
    leftSpecial: readValue(21),
    bodySpecial: readValue(22),
  };
}

/** The profile's sex and birth year take precedence over those in the code. */
export function toCandidate({
  id,
  sex,
  birthYear,
  seekCode,
}: IdentityRecord): Candidate {
  const marks = readStoredCode(seekCode);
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
 * P(observed | recorded) for one attribute, summed over the true value. An
 * unrecorded attribute scores as the average animal.
 */
function buildLikelihood(
  candidates: readonly Candidate[],
  attribute: SeekAttribute,
  observed: string | undefined,
): Likelihood {
  if (observed === undefined) {
    return () => 1;
  }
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
  const likelihoods = new Map<string | undefined, number>(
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
  return (recorded) => likelihoods.get(recorded[attribute]) ?? 0;
}

function buildPairLikelihood(
  candidates: readonly Candidate[],
  [main, second]: [SeekAttribute, SeekAttribute],
  observation: SeekMarks,
): Likelihood {
  const buildOrder = (mainValue?: string, secondValue?: string): Likelihood => {
    const getMain = buildLikelihood(candidates, main, mainValue);
    const getSecond = buildLikelihood(candidates, second, secondValue);
    return (recorded) => getMain(recorded) * getSecond(recorded);
  };
  const getInOrder = buildOrder(observation[main], observation[second]);
  if (!isEarPosition(observation[main])) {
    return getInOrder;
  }
  const getSwapped = buildOrder(observation[second], observation[main]);
  return (recorded) =>
    (1 - SWAPPED_ORDER_RATE) * getInOrder(recorded) +
    SWAPPED_ORDER_RATE * getSwapped(recorded);
}

/**
 * Ranks every candidate by likelihood. A mismatch lowers a rank and never
 * excludes.
 */
export function rankCandidates(
  candidates: readonly Candidate[],
  observation: SeekMarks,
): RankedCandidate[] {
  const likelihoods = [
    ...UNPAIRED_ATTRIBUTES.map((attribute) =>
      buildLikelihood(candidates, attribute, observation[attribute]),
    ),
    ...EAR_MARK_PAIRS.map((pair) =>
      buildPairLikelihood(candidates, pair, observation),
    ),
  ];
  const ranked = candidates.map(({ id, marks }) => ({
    id,
    marks,
    probability: likelihoods.reduce(
      (product, getLikelihood) => product * getLikelihood(marks),
      1,
    ),
  }));
  const total = sumBy(ranked, ({ probability }) => probability);
  for (const candidate of ranked) {
    candidate.probability /= total;
  }
  return ranked.sort((first, second) => second.probability - first.probability);
}

/**
 * Swaps an ear's two observed tears or holes if the record has one of them in
 * the other order.
 */
function alignEarMarks(observation: SeekMarks, recorded: SeekMarks): SeekMarks {
  const isMatch = (observed: SeekAttribute, other: SeekAttribute): boolean =>
    isEarPosition(observation[observed]) &&
    observation[observed] === recorded[other];
  const aligned = { ...observation };
  for (const [main, second] of EAR_MARK_PAIRS) {
    const matchesInOrder = isMatch(main, main) || isMatch(second, second);
    if (!matchesInOrder && (isMatch(main, second) || isMatch(second, main))) {
      aligned[main] = observation[second];
      aligned[second] = observation[main];
    }
  }
  return aligned;
}

export function compareMarks(
  observedMarks: SeekMarks,
  recorded: SeekMarks,
): MarkComparison {
  const observation = alignEarMarks(observedMarks, recorded);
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
