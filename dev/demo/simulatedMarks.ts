import {
  SEEK_ATTRIBUTES,
  SEEK_VALUES,
  type SeekAttribute,
  type SeekMarks,
} from '../../src/rules/seek';
import type { Random } from './Random';

const EAR_TEAR = [0.4, 0.32, 0.2, 0.08];
const EAR_HOLE = [0.62, 0.2, 0.12, 0.06];
const SECOND_MARK = [0.8, 0.1, 0.06, 0.04];
const TUSK = [0.12, 0.88];
const RARE_FEATURE = [0.92, 0.08];

/** Invented, uneven frequencies, in the order of `SEEK_VALUES`. */
export const MARK_FREQUENCIES: Record<SeekAttribute, number[]> = {
  sex: [0.4, 0.6],
  decade: [0.02, 0.05, 0.1, 0.16, 0.2, 0.25, 0.22],
  rightTusk: TUSK,
  leftTusk: TUSK,
  rightTear: EAR_TEAR,
  rightHole: EAR_HOLE,
  rightSecondTear: SECOND_MARK,
  rightSecondHole: SECOND_MARK,
  leftTear: EAR_TEAR,
  leftHole: EAR_HOLE,
  leftSecondTear: SECOND_MARK,
  leftSecondHole: SECOND_MARK,
  rightExtreme: RARE_FEATURE,
  leftExtreme: RARE_FEATURE,
  rightSpecial: RARE_FEATURE,
  leftSpecial: RARE_FEATURE,
  bodySpecial: RARE_FEATURE,
};

export function createRandomMarks(random: Random): SeekMarks {
  const marks: SeekMarks = {};
  for (const attribute of SEEK_ATTRIBUTES) {
    let remainder = random.nextFraction();
    const index = MARK_FREQUENCIES[attribute].findIndex(
      (frequency) => (remainder -= frequency) < 0,
    );
    marks[attribute] = SEEK_VALUES[attribute].at(index);
  }
  return marks;
}
