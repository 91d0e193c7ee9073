import {
  groupBy,
  type ColumnUse,
  type ImportField,
  type ImportPreview,
  type SkippedRow,
  type SkipReason,
} from '@dutyline/core';
import type { Table } from '../../infrastructure/table-files/findTable';

const MAX_QUOTED_LENGTH = 120;
const TOTAL_LABEL_PATTERN = /^(grand ?|sub ?)?totals?\b/i;

/** A row whose cells are read by field. */
export class MappedRow {
  constructor(
    readonly lineNumber: number,
    private readonly cells: string[],
    private readonly indexesByUse: Map<ColumnUse | null | undefined, number[]>,
  ) {}

  /** Lists the non-empty cells of a field's columns. */
  listCells(field: ImportField): string[] {
    const indexes = this.indexesByUse.get(field) ?? [];
    return indexes.map((index) => this.cells[index] ?? '').filter((cell) => cell !== '');
  }

  getText(field: ImportField): string {
    return this.listCells(field).join(' ');
  }

  /** Describes this row as skipped. It quotes the value of `field`, or else the whole row. */
  buildSkip(reason: SkipReason, field?: ImportField): SkippedRow {
    const text = field ? this.getText(field) : this.cells.filter((cell) => cell !== '').join(', ');
    return { lineNumber: this.lineNumber, reason, text: text.slice(0, MAX_QUOTED_LENGTH) };
  }
}

export interface MappedTable extends Pick<Table, 'header' | 'decimalSeparator'> {
  rows: MappedRow[];
  /** The rows that hold no record, whatever the kind of file. */
  skippedRows: SkippedRow[];
}

function findLayoutProblem(cells: string[], header: string[]): SkipReason | undefined {
  const filledCells = cells.filter((cell) => cell !== '');
  const isSparse = filledCells.length < Math.max(3, header.length);
  if (isSparse && TOTAL_LABEL_PATTERN.test(filledCells[0] ?? '')) return 'total_row';
  // An unquoted delimiter within a value shifts every later column.
  return cells.slice(header.length).some((cell) => cell !== '') ? 'column_count' : undefined;
}

export function mapRows({ header, records, decimalSeparator }: Table, columns: ImportPreview['columns']): MappedTable {
  const indexesByUse = groupBy([...columns.keys()], (index) => columns[index]?.use);
  const table: MappedTable = { header, decimalSeparator, rows: [], skippedRows: [] };
  for (const { lineNumber, cells } of records) {
    const row = new MappedRow(lineNumber, cells, indexesByUse);
    const reason = indexesByUse.has(null) ? 'unclear_column' : findLayoutProblem(cells, header);
    if (reason) table.skippedRows.push(row.buildSkip(reason));
    else table.rows.push(row);
  }
  return table;
}

export function isSkipped<Item extends object>(result: Item | SkippedRow): result is SkippedRow {
  return 'reason' in result;
}

export function partitionResults<Item extends object>(
  results: (Item | SkippedRow)[],
): { items: Item[]; skippedRows: SkippedRow[] } {
  return {
    items: results.filter((result): result is Item => !isSkipped(result)),
    skippedRows: results.filter(isSkipped),
  };
}
