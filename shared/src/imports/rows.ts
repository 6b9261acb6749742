import type { ImportIssue, ImportIssueCode, ImportRow } from './preview';
import { hasValue, truncateCell, type Cell, type Table, type TableRow } from './table';

export function buildIssue(code: ImportIssueCode, value?: Cell): ImportIssue {
  return value === undefined ? { code } : { code, value: truncateCell(value) };
}

export function buildReadyRow<Item>(
  { rowNumber }: TableRow,
  record: Item,
  issues: ImportIssue[] = [],
): ImportRow<Item> {
  return { rowNumber, status: 'ready', record, issues };
}

export function buildInvalidRow(
  { rowNumber, cells }: TableRow,
  code: ImportIssueCode,
  value?: Cell,
): ImportRow<never> {
  return {
    rowNumber,
    status: 'invalid',
    record: null,
    issues: [buildIssue(code, value)],
    sourceText: truncateCell(cells.filter(hasValue).join(' · ')),
  };
}

/** A row that is not wrong and has nothing to import, such as a market holiday. */
export function buildSkippedRow(
  row: TableRow,
  code: ImportIssueCode,
  value?: Cell,
): ImportRow<never> {
  return { ...buildInvalidRow(row, code, value), status: 'skipped' };
}

/** Rejects a row with more values than headers: an unquoted separator has shifted its cells. */
export function parseTableRows<Item>(
  { columns, rows }: Table,
  parseRow: (row: TableRow) => ImportRow<Item> | ImportRow<Item>[],
): ImportRow<Item>[] {
  return rows.flatMap((row) =>
    row.cells.slice(columns.length).some(hasValue)
      ? buildInvalidRow(row, 'extra-cells')
      : parseRow(row),
  );
}

interface RowReview {
  status: ImportRow<unknown>['status'];
  issue: ImportIssue;
}

/** Applies `reviewRecord` to each ready row, in order. `undefined` leaves the row unchanged. */
export function reviewReadyRows<Item>(
  rows: readonly ImportRow<Item>[],
  reviewRecord: (record: Item, rowNumber: number) => RowReview | undefined,
): ImportRow<Item>[] {
  return rows.map((row) => {
    const review = row.status === 'ready' && row.record && reviewRecord(row.record, row.rowNumber);
    return review ? { ...row, status: review.status, issues: [review.issue, ...row.issues] } : row;
  });
}

/** Identifies a price or rate, and formats its value. Equal values must give equal text. */
export interface ValueIdentity<Item> {
  getKey(record: Item): string;
  formatValue(record: Item): string;
}

/** Marks a repeated value as a duplicate. Where the values of a key differ, none is imported. */
export function flagRepeatedValues<Item>(
  rows: readonly ImportRow<Item>[],
  { getKey, formatValue }: ValueIdentity<Item>,
): ImportRow<Item>[] {
  const firstRowsByKey = new Map<string, Map<string, ImportRow<Item>>>();
  for (const row of rows) {
    if (!row.record) continue;
    const firstRowsByValue = firstRowsByKey.get(getKey(row.record)) ?? new Map();
    const value = formatValue(row.record);
    if (!firstRowsByValue.has(value)) firstRowsByValue.set(value, row);
    firstRowsByKey.set(getKey(row.record), firstRowsByValue);
  }
  return reviewReadyRows(rows, (record) => {
    const firstRowsByValue = firstRowsByKey.get(getKey(record));
    const [firstRow, secondRow] = firstRowsByValue?.values() ?? [];
    if (secondRow) {
      const hasFirstValue = firstRowsByValue?.get(formatValue(record)) === firstRow;
      const otherRow = hasFirstValue ? secondRow : firstRow;
      return { status: 'invalid', issue: buildIssue('conflicts-with-row', otherRow?.rowNumber) };
    }
    if (firstRow?.record === record) return undefined;
    return { status: 'duplicate', issue: buildIssue('duplicate-of-row', firstRow?.rowNumber) };
  });
}

/** Marks a value that is already stored as a duplicate, and warns of one that replaces another. */
export function flagStoredValues<Item>(
  rows: readonly ImportRow<Item>[],
  storedRecords: readonly Item[],
  { getKey, formatValue }: ValueIdentity<Item>,
): ImportRow<Item>[] {
  const storedValues = new Map(
    storedRecords.map((record) => [getKey(record), formatValue(record)]),
  );
  return reviewReadyRows(rows, (record) => {
    const storedValue = storedValues.get(getKey(record));
    if (storedValue === undefined) return undefined;
    return storedValue === formatValue(record)
      ? { status: 'duplicate', issue: buildIssue('already-stored') }
      : { status: 'ready', issue: buildIssue('replaces-stored', storedValue) };
  });
}
