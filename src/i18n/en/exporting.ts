export const exporting = {
  title: 'Export',
  failed: 'The export failed',
  cancelled: 'Export cancelled. No file was kept.',
  allDates: 'All dates',
  finished: 'Exported {{name}}',
  intro:
    'A ZIP with one CSV file for each kind of record, for a spreadsheet. Elephants, staff, items, fences and schedules are always complete.',
  warning:
    'An export is not encrypted, and says where animals were seen. Give it only to people you trust.',
  progress: 'Exporting',
} as const;
