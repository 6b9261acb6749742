import { buildSearchKey } from '../search';
import { REPEATABLE_FIELDS, type ImportField } from './options';
import type { ImportColumn } from './preview';

/** The header is searched for among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 25;
const MAX_LABEL_LENGTH = 80;
const SYMBOL_WORDS: Record<string, string> = { '%': 'percent', '€': 'eur', '£': 'gbp', '₹': 'inr' };
const PLACEHOLDER = /^([-–—.?]*|#?n[/.]a\.?|null|none|nan)$/i;

/** A number comes from a typed XLSX cell. A typed date is given as an `IsoDate`. */
export type Cell = string | number;

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  columns: ImportColumn[];
  /** The non-blank rows below the header. */
  rows: TableRow[];
}

/** How to recognize the headers of one kind of file. Patterns match `buildLabelKey(header)`. */
export interface HeaderRules {
  /** In order of priority. */
  patterns: readonly (readonly [ImportField, RegExp])[];
  /** Headers that get a field only from the user. */
  ignoredPattern?: RegExp;
  /** Headers that never get a field. */
  lockedPattern?: RegExp;
}

/** `'copperCash (€/t)'` → `copper cash eur t` */
export function buildLabelKey(label: Cell): string {
  return buildSearchKey(
    truncateCell(label)
      .replace(/(\p{Ll})(\p{Lu}|\d)/gu, '$1 $2')
      .replace(/[%€£₹]/g, (symbol) => ` ${SYMBOL_WORDS[symbol]} `),
  );
}

export function truncateCell(cell: Cell): string {
  const text = String(cell);
  return text.length > MAX_LABEL_LENGTH ? `${text.slice(0, MAX_LABEL_LENGTH)}…` : text;
}

/** False for an empty cell and for a placeholder such as `-` or `n/a`. */
export function hasValue(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && !PLACEHOLDER.test(String(cell));
}

function guessFields(headers: readonly Cell[], rules: HeaderRules): (ImportField | null)[] {
  const keys = headers.map(buildLabelKey);
  const fields: (ImportField | null)[] = keys.map(() => null);
  for (const [field, pattern] of rules.patterns) {
    keys.forEach((key, index) => {
      const isAvailable = !fields.includes(field) || REPEATABLE_FIELDS.includes(field);
      const isExcluded = rules.ignoredPattern?.test(key) || rules.lockedPattern?.test(key);
      if (isAvailable && !isExcluded && pattern.test(key)) fields[index] ??= field;
    });
  }
  return fields;
}

/** Returns the first row with the most recognized headers; `rowIndex` is −1 if there is none. */
export function findHeaderRow(
  rows: readonly TableRow[],
  rules: HeaderRules,
): { rowIndex: number; fieldCount: number } {
  const fieldCounts = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => new Set(guessFields(cells, rules).filter(Boolean)).size);
  const fieldCount = Math.max(0, ...fieldCounts);
  return { rowIndex: fieldCount > 0 ? fieldCounts.indexOf(fieldCount) : -1, fieldCount };
}

/** True for a second header row, as "Stock | Cash | 3-month" below a merged "Copper" cell. */
function isSubheaderRow({ cells }: TableRow, { lockedPattern }: HeaderRules): boolean {
  const hasFigure = cells.some((cell) => /\d{3}|\d[./-]\d/.test(String(cell)));
  return !hasFigure && cells.some((cell) => lockedPattern?.test(buildLabelKey(cell)));
}

/** Only the first column of a merged cell holds its text. */
function joinHeaders(headers: readonly Cell[], subheaders: readonly Cell[]): Cell[] {
  let groupHeader: Cell = '';
  return headers.map((header, index) => {
    groupHeader = header || groupHeader;
    return subheaders[index] ? `${groupHeader} ${subheaders[index]}`.trim() : header;
  });
}

function splitHeaders(
  rows: readonly TableRow[],
  rules: HeaderRules,
): { headers: Cell[]; bodyRows: TableRow[] } {
  const { rowIndex } = findHeaderRow(rows, rules);
  const maxCellCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const headers = rows[rowIndex]?.cells ?? new Array<Cell>(maxCellCount).fill('');
  const nextRow = rows[rowIndex + 1];
  return nextRow && isSubheaderRow(nextRow, rules)
    ? { headers: joinHeaders(headers, nextRow.cells), bodyRows: rows.slice(rowIndex + 2) }
    : { headers, bodyRows: rows.slice(rowIndex + 1) };
}

/** Drops title rows and repeated headers. Without a recognized header, every row is data. */
export function buildTable(
  sourceRows: readonly TableRow[],
  rules: HeaderRules,
  chosenFields?: readonly (ImportField | null)[],
): Table {
  const { headers, bodyRows } = splitHeaders(sourceRows, rules);
  const rows = bodyRows.filter(({ cells }) =>
    cells.some((cell, index) => cell !== (headers[index] ?? '')),
  );
  const fields = chosenFields ?? guessFields(headers, rules);
  const columns = headers.map((header, index) => {
    const isLocked = rules.lockedPattern?.test(buildLabelKey(header)) ?? false;
    const exampleRow = rows.find(({ cells }) => hasValue(cells[index]));
    return {
      header: truncateCell(header),
      example: truncateCell(exampleRow?.cells[index] ?? ''),
      field: isLocked ? null : (fields[index] ?? null),
      isLocked,
    };
  });
  return { columns, rows };
}

export function hasField({ columns }: Table, field: ImportField): boolean {
  return columns.some((column) => column.field === field);
}

/** Returns the values of `row` in the columns that have `field`. */
export function listCells({ columns }: Table, row: TableRow, field: ImportField): Cell[] {
  return row.cells.filter((cell, index) => columns[index]?.field === field && hasValue(cell));
}

/** Returns the first value of `field` in `row` as one line of text, or the empty string. */
export function getCellText(table: Table, row: TableRow, field: ImportField): string {
  return String(listCells(table, row, field)[0] ?? '').replace(/\s+/g, ' ');
}
