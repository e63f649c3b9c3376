import { strToU8, zipSync } from 'fflate';
import { DAY_MS } from '../../src/utils/dates';

const NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIPS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** Style 1 is Excel's short date. */
const STYLES = `<styleSheet xmlns="${NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`;

/**
 * An XLSX file laid out as Excel writes it: shared strings, and dates as styled
 * numbers.
 */
export function buildWorkbook(rowsBySheetName, { date1904 = false } = {}) {
  const epochMs = date1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const strings = [];

  function formatCell(value, address) {
    if (value === null) {
      return `<c r="${address}"/>`;
    }
    if (value instanceof Date) {
      return `<c r="${address}" s="1"><v>${(value - epochMs) / DAY_MS}</v></c>`;
    }
    if (typeof value === 'string') {
      strings.push(`<si><t>${value}</t></si>`);
      return `<c r="${address}" t="s"><v>${strings.length - 1}</v></c>`;
    }
    const type = typeof value === 'boolean' ? 'b' : 'n';
    return `<c r="${address}" t="${type}"><v>${Number(value)}</v></c>`;
  }

  function formatRow(row, rowIndex) {
    const cells = row.map((value, index) =>
      formatCell(value, `${'ABCDEFGHIJ'[index]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  }

  const files = { 'xl/styles.xml': STYLES };
  let sheets = '';
  let relationships = '';
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const id = `sheet${index + 1}`;
    sheets += `<sheet name="${name}" sheetId="${index + 1}" r:id="${id}"/>`;
    relationships += `<Relationship Id="${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${id}.xml"/>`;
    files[`xl/worksheets/${id}.xml`] =
      `<worksheet xmlns="${NAMESPACE}"><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`;
  });
  files['xl/workbook.xml'] =
    `<workbook xmlns="${NAMESPACE}" xmlns:r="${RELATIONSHIPS}"><workbookPr date1904="${Number(date1904)}"/><sheets>${sheets}</sheets></workbook>`;
  files['xl/_rels/workbook.xml.rels'] =
    `<Relationships>${relationships}</Relationships>`;
  files['xl/sharedStrings.xml'] =
    `<sst xmlns="${NAMESPACE}">${strings.join('')}</sst>`;
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]),
    ),
  );
}
