import type { EncodedFile } from '@tonnebook/shared/files';
import type { Sheet } from './sheet';

/** Excel reads a CSV file as UTF-8 only when it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

/** Applied to text columns only: Papa's `escapeFormulae` would also escape negative amounts. */
function escapeFormula(text: string): string {
  return FORMULA_PREFIX.test(text) ? `'${text}` : text;
}

/** Writes `${baseName}.csv`. It has no total row, which accounting software would read as data. */
export async function writeCsvFile(baseName: string, sheet: Sheet): Promise<EncodedFile> {
  const { default: Papa } = await import('papaparse');
  const { columns, rows } = sheet;
  const text = Papa.unparse([
    columns.map(({ header }) => escapeFormula(header)),
    ...rows.map((cells) =>
      cells.map((cell, index) => (columns[index]?.type === 'text' ? escapeFormula(cell) : cell)),
    ),
  ]);
  return {
    fileName: `${baseName}.csv`,
    mimeType: 'text/csv',
    base64: Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`).toString('base64'),
  };
}
