import type { FilePort, OutgoingFile } from '../../device/ports';
import { listTemplateHeadings } from '../../rules/import/lists';
import type { ImportListName } from '../../types/routes';
import { encodeCsvHeader } from '../export/csv';
import { writeTemporaryFile } from '../temporaryFiles';

/**
 * A CSV of headings only, so that no example row can be imported by mistake.
 */
export function createTemplate(
  files: FilePort,
  listName: ImportListName,
): Promise<OutgoingFile> {
  const headings = listTemplateHeadings(listName);
  return writeTemporaryFile(
    files,
    { name: `tuskline-${listName}-template.csv`, mimeType: 'text/csv' },
    (path) => files.appendBytes(path, encodeCsvHeader(headings)),
  );
}
