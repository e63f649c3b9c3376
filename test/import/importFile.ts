import { buildBestRequest } from '../../src/rules/import/request';
import { importRows } from '../../src/services/import/commands';
import { previewImport } from '../../src/services/import/previewImport';
import { readSpreadsheet } from '../../src/services/import/readSpreadsheet';
import { MANAGER } from '../support/TestReserve';

export const UPDATE = { updatesExisting: true };

/** `content` is bytes, text or an array of lines. */
export async function readSheets({ device: { files } }, content, control) {
  const path = await files.createTemporaryPath('list');
  await files.appendBytes(
    path,
    Buffer.from(Array.isArray(content) ? content.join('\n') : content),
  );
  return readSpreadsheet(files, path, control);
}

export async function buildRequest(reserve, content, choices = {}) {
  const sheets = await readSheets(reserve, content);
  return { ...buildBestRequest(sheets, choices.listName), ...choices };
}

export async function previewFile(reserve, content, choices) {
  return previewImport(
    reserve.services,
    MANAGER,
    await buildRequest(reserve, content, choices),
  );
}

/** In name order. */
export async function listRecords(reserve, listName) {
  const records = await reserve.runQuery(({ repo }) =>
    repo[listName].listAll(),
  );
  return records.sort(
    (first, second) =>
      first.name.localeCompare(second.name) ||
      first.id.localeCompare(second.id),
  );
}

/**
 * Previews and imports. Resolves to the preview, with the list's `records`
 * afterwards.
 */
export async function importFile(reserve, content, choices) {
  const request = await buildRequest(reserve, content, choices);
  const preview = await previewImport(reserve.services, MANAGER, request);
  await reserve.saveCommand(importRows, { request });
  return { ...preview, records: await listRecords(reserve, request.listName) };
}

export function buildLines(header, rowCount, buildLine) {
  return [
    header,
    ...Array.from({ length: rowCount }, (_, index) => buildLine(index)),
  ];
}
