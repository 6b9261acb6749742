import type { Decimal } from '@tonnebook/shared/values';
import Big from 'big.js';

/**
 * `date` takes an `IsoDate`. The numeric types take a `Decimal` or a number: `money` shows 2
 * places, `tonnes` 3, `integer` none, and `decimal` (rates, percentages, scores) as many as it has.
 */
export type ColumnType = 'text' | 'date' | 'integer' | 'money' | 'tonnes' | 'decimal';

/** `null`, `undefined` and the empty string give an empty cell. */
type CellInput = string | number | null | undefined;

export interface SheetColumn<Row> {
  header: string;
  type: ColumnType;
  getValue(row: Row): CellInput;
  /** Sums this numeric column in the total row of an XLSX sheet. */
  hasTotal?: boolean;
}

/** A table whose cells are evaluated, so that sheets of different row types fit in one array. */
export interface Sheet {
  name: string;
  columns: { header: string; type: ColumnType; total: Decimal | null }[];
  rows: string[][];
}

/** `name` labels the XLSX tab: at most 31 characters, and none of `[]/\:*?`. */
export function buildSheet<Row>(
  name: string,
  columns: readonly SheetColumn<Row>[],
  sourceRows: readonly Row[],
): Sheet {
  const rows = sourceRows.map((row) => columns.map((column) => String(column.getValue(row) ?? '')));
  const sumColumn = (columnIndex: number): Decimal =>
    rows.reduce((total, cells) => total.plus(cells[columnIndex] || 0), new Big(0)).toFixed();
  return {
    name,
    rows,
    columns: columns.map(({ header, type, hasTotal }, columnIndex) => ({
      header,
      type,
      total: hasTotal ? sumColumn(columnIndex) : null,
    })),
  };
}
