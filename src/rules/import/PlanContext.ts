import type { LocalDate } from '../../types/common';
import type { FieldErrors } from '../fields';
import { getFieldLabel, IMPORT_LISTS } from './lists';
import { getHeading } from './request';
import type {
  AnyCandidate,
  ChunkedLoop,
  ConventionQuestion,
  ImportList,
  ImportRequest,
  ImportRow,
  RowMessage,
} from './types';

/** The inputs that every step of planning shares, and what the steps report. */
export class PlanContext {
  readonly list: ImportList;
  readonly refusals: RowMessage[] = [];
  readonly warnings: RowMessage[] = [];
  questions: ConventionQuestion[] = [];
  mergedRowCount = 0;
  deletedRowCount = 0;

  constructor(
    readonly request: ImportRequest,
    readonly today: LocalDate,
    readonly forEach: ChunkedLoop,
  ) {
    this.list = IMPORT_LISTS[request.listName];
  }

  /** False for an existing record, unless the user chose to update those. */
  isWritable({ existing }: AnyCandidate): boolean {
    return existing === null || this.request.updatesExisting;
  }

  /** Use the field `root` for a reason that concerns no single column. */
  refuseRow(rowNumber: number, errors: FieldErrors): void {
    for (const [fieldName, message] of Object.entries(errors)) {
      this.refusals.push({
        rowNumber,
        subject: this.getColumnName(fieldName),
        message,
      });
    }
  }

  addWarning(rowNumber: number, fieldName: string, message: string): void {
    this.warnings.push({
      rowNumber,
      subject: this.getColumnName(fieldName),
      message,
    });
  }

  /**
   * Refuses each row for which `validate` returns errors, and returns the
   * others.
   */
  async filterValidRows<Row extends ImportRow>(
    rows: readonly Row[],
    validate: (row: Row) => FieldErrors,
  ): Promise<Row[]> {
    const validRows: Row[] = [];
    await this.forEach(rows, (row) => {
      const errors = validate(row);
      if (Object.keys(errors).length > 0) {
        this.refuseRow(row.rowNumber, errors);
      } else {
        validRows.push(row);
      }
    });
    return validRows;
  }

  private getColumnName(fieldName: string): string {
    const { mapping } = this.request;
    // Any of the three birth columns can supply the year or the date.
    const sourceFields =
      this.list.fields[fieldName]?.type === 'birth'
        ? [fieldName, 'birthYear', 'birthDate', 'age']
        : [fieldName];
    const mappedField = sourceFields.find((name) => mapping.includes(name));
    return mappedField
      ? getHeading(this.request, mapping.indexOf(mappedField))
      : getFieldLabel(this.list, fieldName);
  }
}
