import type { SeekAttribute, SeekMarks } from './seek';

export type Side = 'right' | 'left';
export type EarMarkKind = 'Tear' | 'Hole';

function getAttributes(
  side: Side,
  kind: EarMarkKind,
): [main: SeekAttribute, second: SeekAttribute] {
  return [`${side}${kind}`, `${side}Second${kind}`];
}

/** The clock positions of an ear's tears or holes, main one first. */
export function listEarPositions(
  marks: SeekMarks,
  side: Side,
  kind: EarMarkKind,
): string[] {
  return getAttributes(side, kind)
    .flatMap((attribute) => marks[attribute] ?? [])
    .filter((position) => position !== '0');
}

/**
 * Whether the ear is known to have no tears, or no holes, beyond those listed.
 */
export function isEarComplete(
  marks: SeekMarks,
  side: Side,
  kind: EarMarkKind,
): boolean {
  return getAttributes(side, kind).some(
    (attribute) => marks[attribute] === '0',
  );
}

export function setEarPositions(
  marks: SeekMarks,
  side: Side,
  kind: EarMarkKind,
  positions: readonly string[],
  isComplete: boolean,
): SeekMarks {
  const [main, second] = getAttributes(side, kind);
  const remainder = isComplete ? '0' : undefined;
  return {
    ...marks,
    [main]: positions[0] ?? remainder,
    [second]: positions[1] ?? remainder,
  };
}

/** A code holds two positions, so a third replaces the second. */
export function toggleEarPosition(
  marks: SeekMarks,
  side: Side,
  kind: EarMarkKind,
  position: string,
): SeekMarks {
  const positions = listEarPositions(marks, side, kind);
  const nextPositions = positions.includes(position)
    ? positions.filter((other) => other !== position)
    : [...positions.slice(0, 1), position];
  return setEarPositions(
    marks,
    side,
    kind,
    nextPositions,
    isEarComplete(marks, side, kind),
  );
}

/** Cycles through unknown, present and absent. */
export function cycleTusk(marks: SeekMarks, side: Side): SeekMarks {
  const states = [undefined, '1', '0'];
  return {
    ...marks,
    [`${side}Tusk`]: states[states.indexOf(marks[`${side}Tusk`]) + 1],
  };
}
