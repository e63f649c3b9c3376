import { t } from '../../i18n';
import type { ImportListName } from '../../types/routes';
import { getExactText, getKnownText, hasContent, isGarbled } from './cells';
import { findHeaderRow, matchColumns, scoreHeader } from './headings';
import { getFieldLabel, IMPORT_LIST_NAMES, IMPORT_LISTS } from './lists';
import type {
  Cell,
  ConventionQuestion,
  ImportPreview,
  ImportRequest,
  Sheet,
} from './types';

const EXAMPLE_SEARCH_ROW_COUNT = 20;

export function getHeader({ sheet, headerIndex }: ImportRequest): Cell[] {
  return sheet.rows[headerIndex] ?? [];
}

/** The list that the headings fit best. `preferred` wins a tie. */
export function detectList(
  header: readonly Cell[],
  preferred: ImportListName = 'elephants',
): ImportListName {
  const getScore = (name: ImportListName): number =>
    scoreHeader(header, IMPORT_LISTS[name]);
  return IMPORT_LIST_NAMES.reduce(
    (best, name) => (getScore(name) > getScore(best) ? name : best),
    preferred,
  );
}

/**
 * The default choices for `sheet`. Without `chosenList`, the headings decide
 * the list.
 */
export function buildImportRequest(
  sheet: Sheet,
  chosenList?: ImportListName,
): ImportRequest {
  const headerIndex = findHeaderRow(sheet.rows).index;
  const header = sheet.rows[headerIndex] ?? [];
  const listName = chosenList ?? detectList(header);
  return {
    sheet,
    listName,
    headerIndex,
    mapping: matchColumns(header, IMPORT_LISTS[listName]),
    answers: {},
    updatesExisting: false,
    keepsUnusedColumns: false,
  };
}

/**
 * The request for the sheet whose headings fit best. `sheets` must not be
 * empty.
 */
export function buildBestRequest(
  sheets: readonly Sheet[],
  chosenList?: ImportListName,
): ImportRequest {
  const getScore = (request: ImportRequest): number =>
    scoreHeader(getHeader(request), IMPORT_LISTS[request.listName]);
  return sheets
    .map((sheet) => buildImportRequest(sheet, chosenList))
    .reduce((best, request) =>
      getScore(request) > getScore(best) ? request : best,
    );
}

/** Gives `fieldName` to one column, and takes it from any other. */
export function remapColumn(
  request: ImportRequest,
  columnIndex: number,
  fieldName: string | null,
): ImportRequest {
  const mapping = request.mapping.map((name) =>
    name === fieldName ? null : name,
  );
  mapping[columnIndex] = fieldName;
  return { ...request, mapping };
}

export function getHeading(
  request: ImportRequest,
  columnIndex: number,
): string {
  return (
    getExactText(getHeader(request)[columnIndex]).replace(/\s+/g, ' ') ||
    t('importing.columnNumber', { number: columnIndex + 1 })
  );
}

/** A value from the top of the column, or an empty string. */
export function getColumnExample(
  { sheet, headerIndex }: ImportRequest,
  columnIndex: number,
): string {
  const firstIndex = headerIndex + 1;
  const row = sheet.rows
    .slice(firstIndex, firstIndex + EXAMPLE_SEARCH_ROW_COUNT)
    .find((cells) => getKnownText(cells[columnIndex]) !== '');
  return getKnownText(row?.[columnIndex]);
}

/** Why no row of the sheet can be read, or null. */
export function findSheetProblem({
  sheet,
  listName,
  headerIndex,
  mapping,
}: ImportRequest): string | null {
  const list = IMPORT_LISTS[listName];
  const { aliasField } = list;
  if (sheet.rows[headerIndex]?.some(isGarbled)) {
    return t('importing.problems.notUtf8');
  }
  if (!mapping.some((name) => name === 'name' || name === aliasField)) {
    const column = getFieldLabel(list, 'name');
    return aliasField
      ? t('importing.missingEitherColumn', {
          column,
          alias: getFieldLabel(list, aliasField),
        })
      : t('importing.missingColumn', { column });
  }
  const hasRows = sheet.rows.some(
    (row, index) => index > headerIndex && row.some(hasContent),
  );
  return hasRows ? null : t('importing.noRows');
}

/** The labels of the fields that a new record needs and no column supplies. */
export function listMissingColumns({
  listName,
  mapping,
}: ImportRequest): string[] {
  const list = IMPORT_LISTS[listName];
  return list.requiredFields
    .filter((fieldName) => !mapping.includes(fieldName))
    .map((fieldName) => getFieldLabel(list, fieldName));
}

export function findUnansweredQuestion(
  { answers }: ImportRequest,
  { questions }: ImportPreview,
): ConventionQuestion | undefined {
  return questions.find(({ key }) => answers[key] === undefined);
}
