export const importing = {
  title: 'Import',
  intro:
    'Bring in a list of elephants, staff, stock or fences from a CSV, TSV or XLSX file. You see what will change before anything is saved.',
  choose: 'Choose file',
  chooseAnother: 'Choose another file',
  change: 'Change',
  changeFile: 'Change file',
  sheet: 'Sheet',
  list: 'Import as',
  lists: {
    elephants: 'Elephants',
    staff: 'Staff',
    items: 'Stock',
    fences: 'Fences',
  },
  otherList: 'These headings fit {{list}} better.',
  templates: 'No list yet?',
  templatesHint: 'Fill in a template, then import it here.',
  template: '{{list}} template',
  templateContents: 'A CSV file to fill in, with these headings: {{headings}}.',
  templateReady: 'Template ready: {{name}}',
  templateFailed: 'The template was not saved',
  templateCancelled: 'No template was saved.',
  reading: 'Reading the file',
  checking: 'Checking the rows',
  saving: 'Importing',
  failed: 'The import failed',
  cancelled: 'Import cancelled. Nothing was changed.',
  checkAgain: 'Check the rows',
  submit: 'Import {{total}}',
  nothingToImport: 'Nothing to import',
  finished: 'Imported: {{newCount}} new, {{updatedCount}} updated',
  preview: 'Preview',
  counts: {
    newCount: 'New',
    updatedCount: 'Updated',
    unchangedCount: 'Unchanged',
    refusedCount: 'Refused',
  },
  update_one: 'Update {{count}} existing record',
  update_other: 'Update {{count}} existing records',
  updateHint:
    'The file differs from what is saved. A blank cell never wipes a value.',
  sections: {
    refusals: 'Why rows are refused',
    warnings: 'Worth a look',
    differences: 'What differs',
    samples: 'First new records',
  },
  rowNumber: 'Row {{rowNumber}}',
  question: 'What does “{{example}}” mean in this file?',
  answerFirst: 'Answer the question above to go on.',
  questionHint: 'Your answer applies to every value like it.',
  bornIn: 'Born {{year}}, age {{age}}',
  columns: 'Columns',
  unusedColumns: 'Unused columns',
  unusedHint: 'tap one to match it',
  columnNumber: 'Column {{number}}',
  example: 'e.g. {{text}}',
  notUsed: 'Not used',
  keepUnused: 'Keep unused columns in notes',
  missingColumn:
    'No “{{column}}” column was found. Match one under Columns, or add that heading to the file.',
  missingEitherColumn:
    'No “{{column}}” or “{{alias}}” column was found. Match one under Columns, or add that heading to the file.',
  noRows: 'There are no rows under the headings.',
  fields: {
    id: 'Tuskline record',
    deleted: 'Deleted',
    age: 'Age',
    deceasedOn: 'Date of death',
    healthStatus: 'Health status',
    seekCode: 'SEEK code',
    surname: 'Surname',
    lengthKm: 'Length (km)',
    minVoltageKv: 'Alert below (kV)',
    inspectionIntervalDays: 'Inspect every (days)',
  },
  notices: {
    filled_one: '{{field}} is filled in from {{value}} in {{count}} row.',
    filled_other: '{{field}} is filled in from {{value}} in {{count}} rows.',
    defaulted_one:
      '{{field}} is blank in {{count}} row, and becomes {{value}}.',
    defaulted_other:
      '{{field}} is blank in {{count}} rows, and becomes {{value}}.',
    merged_one: '{{count}} row repeats an earlier one and is joined to it.',
    merged_other: '{{count}} rows repeat earlier ones and are joined to them.',
    deleted_one: '{{count}} row is marked deleted and is left out.',
    deleted_other: '{{count}} rows are marked deleted and are left out.',
  },
  warnings: {
    disagreement:
      '{{name}} has “{{text}}” here and “{{keptText}}” in row {{rowNumber}}. “{{keptText}}” is used.',
    motherNotFound:
      'No single elephant has the tag or name “{{text}}”, so this mother is not linked.',
    healthKept:
      'The saved health status stays. Add a medical record to change it.',
    total: 'This looks like a total, so it is left out.',
    units: 'This row is read as the units of the headings.',
  },
  reasons: {
    blank: 'Cannot be blank',
    tooLong: 'The cell holds more than {{maxLength}} characters',
    notChoice: '“{{text}}” is not one of: {{labels}}',
    notNumber: '“{{text}}” is not a number, such as 12 or 2.5',
    notDate: '“{{text}}” is not a real date, such as 2027-03-31',
    notBirth: '“{{text}}” is not a year, a date or an age',
    otherUnit: '“{{text}}” is not in this item’s unit, {{unit}}',
    formulaError: 'The cell holds the spreadsheet error {{text}}',
    garbled: 'The cell holds unreadable characters. Type it again.',
    abbreviatedTag:
      'The spreadsheet shortened this tag to {{text}}. Format the column as text and enter it again.',
    extraCells:
      'The row has more cells than there are headings. Add the missing heading, or put quotes around a value that holds the separator.',
    ambiguousName:
      'More than one record is named {{name}}, and this row does not say which it is',
    deletedSince:
      'This record has been deleted. Clear this cell to add it as a new one.',
    notDeceased: 'There is a date of death, but the status is not Deceased',
    deathBeforeBirth: 'Cannot be before the birth',
  },
  problems: {
    empty: 'The file is empty.',
    notUtf8:
      'The text in this file cannot be read. Save it as CSV UTF-8 or XLSX, without a password, and choose it again.',
    notWorkbook:
      'This is not a CSV, TSV or XLSX file. If it is a ZIP, unpack it first. Otherwise save it as CSV UTF-8 or XLSX.',
    damaged:
      'This workbook is damaged or incomplete. Open it and save it again as XLSX or CSV UTF-8.',
    unclosedQuote:
      'Row {{rowNumber}} has a quotation mark that is not closed at the end of its cell. Correct it and choose the file again.',
  },
  limits: {
    fileMegabytes:
      'The file is over the limit of {{limit}} MB. Split it into smaller files.',
    unpackedMegabytes:
      'Unpacked, the workbook is over the limit of {{limit}} MB. Save the list as a file of its own.',
    rowCount:
      'The file is over the limit of {{limit}} rows. Split it into smaller files.',
    columnCount:
      'The file is over the limit of {{limit}} columns. Remove those you do not need.',
  },
} as const;
