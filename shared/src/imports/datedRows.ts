/** What price files and rate files have in common: rows of a date and one or more numbers. */
import type { DecimalSeparator } from '../decimalInput';
import type { IsoDate } from '../values';
import { inferDateOrder, parseDateCell, type DateOrder } from './dateCells';
import { inferDecimalSeparator } from './numberCells';
import type { ImportField, ImportOptions } from './options';
import type { ImportColumn, ImportQuestion, ImportRow } from './preview';
import { buildInvalidRow, parseTableRows } from './rows';
import { getCellText, hasValue, truncateCell, type Cell, type Table, type TableRow } from './table';

export interface ValueCell {
  column: ImportColumn;
  cell: Cell;
}

interface CellFormats {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  questions: ImportQuestion[];
}

export function listValueCells(
  { columns }: Table,
  row: TableRow,
  valueFields: readonly ImportField[],
): ValueCell[] {
  return columns.flatMap((column, index) => {
    const cell = row.cells[index];
    const isValueColumn = column.field !== null && valueFields.includes(column.field);
    return isValueColumn && hasValue(cell) ? [{ column, cell }] : [];
  });
}

/** An answer in `options` applies only where the file is ambiguous. */
export function resolveCellFormats(
  table: Table,
  options: ImportOptions,
  valueFields: readonly ImportField[],
  unexpectedSeparator: DecimalSeparator,
): CellFormats {
  const dates = inferDateOrder(table.rows.map((row) => getCellText(table, row, 'date')));
  const numbers = inferDecimalSeparator(
    table.rows.flatMap((row) => listValueCells(table, row, valueFields).map(({ cell }) => cell)),
    unexpectedSeparator,
  );
  const { dateOrder } = dates;
  const { decimalSeparator } = numbers;
  const formats: CellFormats = { dateOrder, decimalSeparator, questions: [] };
  if (dates.ambiguousCell) {
    formats.questions.push({ name: 'dateOrder', example: truncateCell(dates.ambiguousCell) });
    formats.dateOrder = options.dateOrder ?? dateOrder;
  }
  if (numbers.ambiguousCell) {
    const example = truncateCell(numbers.ambiguousCell);
    formats.questions.push({ name: 'decimalSeparator', example });
    formats.decimalSeparator = options.decimalSeparator ?? decimalSeparator;
  }
  return formats;
}

export function parseDatedRows<Item>(
  table: Table,
  dateOrder: DateOrder,
  parseRow: (row: TableRow, date: IsoDate) => ImportRow<Item> | ImportRow<Item>[],
): ImportRow<Item>[] {
  return parseTableRows(table, (row) => {
    const dateText = getCellText(table, row, 'date');
    if (!dateText) return buildInvalidRow(row, 'no-date');
    const date = parseDateCell(dateText, dateOrder);
    return date ? parseRow(row, date) : buildInvalidRow(row, 'invalid-date', dateText);
  });
}
