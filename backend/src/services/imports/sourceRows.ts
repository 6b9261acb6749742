import { AppError } from '@tonnebook/shared/errors';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tonnebook/shared/imports/options';
import type { Cell, TableRow } from '@tonnebook/shared/imports/table';

/** Control characters, zero-width spaces, and the direction marks that copied phone numbers carry. */
const INVISIBLE_CHARACTERS =
  /[^\P{Cc}\n\t]|[\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/gu;

export interface SourceSheet {
  name: string;
  /** The non-blank rows. */
  rows: TableRow[];
}

/** Also removes the two notations that force a spreadsheet to keep text: `'+91…` and `="0091…"`. */
function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@\d])/, '')
    .replace(/^="(.*)"$/, '$1');
}

/** Returns `undefined` for a blank row. */
export function buildSourceRow(rowNumber: number, values: readonly Cell[]): TableRow | undefined {
  if (values.slice(MAX_IMPORT_COLUMNS).some((value) => value !== '')) {
    throw new AppError(
      'import-too-many-columns',
      `Row ${rowNumber} has more than ${MAX_IMPORT_COLUMNS} columns`,
    );
  }
  const cells = values
    .slice(0, MAX_IMPORT_COLUMNS)
    .map((value) => (value && typeof value === 'string' ? cleanText(value) : value));
  return cells.some((cell) => cell !== '') ? { rowNumber, cells } : undefined;
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROWS)
    throw new AppError(
      'import-too-many-rows',
      `The file has more than ${MAX_IMPORT_ROWS} data rows`,
    );
}
