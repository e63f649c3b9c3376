import { listUnique, sumBy } from '../../utils/collections';
import { hasContent, splitTerms, splitWords } from './cells';
import { HEADER_SEARCH_ROW_COUNT } from './limits';
import { IMPORT_LISTS } from './lists';
import type { Cell, ImportField, ImportList } from './types';

const MAX_HEADING_LENGTH = 80;

/**
 * Words that a heading means the same without, as in "Est. age" and "Tag no.".
 */
const IGNORED_WORDS = new Set(
  splitTerms(`elephant, animal, individual, s, est, estimated, approx,
    approximate, current, no, nr, num, number, in`),
);

/** Words of the headings that any kind of list may have. */
const GENERIC_WORDS = new Set(
  splitTerms(`id, no, number, code, ref, reference, name, status, type, group,
    description, details, note, notes, comment, comments, remarks`),
);

/**
 * Ranks a match that ignores a word just after the exact match of that heading.
 */
const INEXACT_RANK_OFFSET = 0.5;

function toHeadingKey(heading: Cell): string {
  return splitWords(String(heading)).join('');
}

const HEADING_KEYS = new Map(
  Object.values(IMPORT_LISTS)
    .flatMap(({ fields }) => Object.values(fields))
    .map((field) => [field, field.headings.map(toHeadingKey)]),
);

function splitHeading(heading: string): string[] {
  return splitWords(heading.replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
}

/** The fields that `heading` may mean. A lower rank is a better match. */
function rankFields(
  heading: string,
  { fields }: ImportList,
): { fieldName: string; rank: number }[] {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) {
    return [];
  }
  const exactKey = toHeadingKey(heading);
  const words = splitHeading(heading.replace(/[([].*[)\]]/, '')).filter(
    (word) => !IGNORED_WORDS.has(word),
  );
  return Object.entries(fields).flatMap(([fieldName, field]) => {
    const keys = HEADING_KEYS.get(field) ?? [];
    if (keys.includes(exactKey)) {
      return { fieldName, rank: keys.indexOf(exactKey) };
    }
    const index = keys.indexOf(
      words.filter((word) => !field.unitFactors?.has(word)).join(''),
    );
    return index < 0 ? [] : { fieldName, rank: INEXACT_RANK_OFFSET + index };
  });
}

/**
 * The field name of each column. A field goes to the column that matches it
 * best.
 */
export function matchColumns(
  header: readonly Cell[],
  list: ImportList,
): (string | null)[] {
  const keys = header.map(toHeadingKey);
  const isOwnExport = list.exportHeadings.every((heading) =>
    keys.includes(toHeadingKey(heading)),
  );
  const mapping = keys.map((key): string | null =>
    isOwnExport && key === 'id' ? 'id' : null,
  );
  const matches = header
    .flatMap((cell, index) =>
      rankFields(String(cell), list).map((match) => ({ ...match, index })),
    )
    .sort(
      (first, second) => first.rank - second.rank || first.index - second.index,
    );
  for (const { fieldName, index } of matches) {
    if (mapping[index] === null && !mapping.includes(fieldName)) {
      mapping[index] = fieldName;
    }
  }
  return mapping;
}

function countMatches(header: readonly Cell[], list: ImportList): number {
  return matchColumns(header, list).filter(Boolean).length;
}

/** How well `header` fits `list`. A generic heading counts for little. */
export function scoreHeader(header: readonly Cell[], list: ImportList): number {
  const mapping = matchColumns(header, list);
  return sumBy(
    header.filter((_, index) => mapping[index]),
    (heading) =>
      splitHeading(String(heading)).every((word) => GENERIC_WORDS.has(word))
        ? 1
        : 10,
  );
}

interface HeaderRow {
  index: number;
  matchCount: number;
  cellCount: number;
}

/** The first row with the most known headings, or else the first wide row. */
export function findHeaderRow(rows: readonly Cell[][]): HeaderRow {
  const candidates: HeaderRow[] = [];
  for (const [index, row] of rows.entries()) {
    const cells = listUnique(row.filter(hasContent));
    if (cells.length > 0) {
      const matchCount = Math.max(
        ...Object.values(IMPORT_LISTS).map((list) => countMatches(cells, list)),
      );
      candidates.push({ index, matchCount, cellCount: cells.length });
    }
    if (candidates.length === HEADER_SEARCH_ROW_COUNT) {
      break;
    }
  }
  const maxCellCount = Math.max(
    ...candidates.map(({ cellCount }) => cellCount),
  );
  // A title such as "Staff" matches one heading, but is narrower than the
  // table.
  const [header] = candidates
    .filter((row) => row.matchCount > 1 || row.cellCount > maxCellCount / 2)
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount || first.index - second.index,
    );
  return header ?? { index: 0, matchCount: 0, cellCount: 0 };
}

/** The factor of the unit that `heading` names, or 1. */
export function getUnitFactor(heading: string, field: ImportField): number {
  const { unitFactors } = field;
  // A heading in snake case splits "kV" into two words.
  const factors = splitHeading(heading).map(
    (word, index, words) =>
      unitFactors?.get(word + (words[index + 1] ?? '')) ??
      unitFactors?.get(word),
  );
  // "Born (d/m/y)" names a date format, not a unit.
  return field.type === 'birth' ? 1 : (factors.find(Boolean) ?? 1);
}
