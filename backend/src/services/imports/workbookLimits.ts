import { AppError } from '@tonnebook/shared/errors';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tonnebook/shared/imports/options';
import { HEADER_SEARCH_ROW_COUNT } from '@tonnebook/shared/imports/table';
import { Unzip, UnzipInflate } from 'fflate';
import { assertRowCount } from './sourceRows';

/** Enough for 10,000 rows of about 60 filled columns. */
const MAX_UNZIPPED_BYTES = 30 * 1024 * 1024;
/** Deflate expands at most about 1,000 times, so one chunk adds at most 8 MB. */
const CHUNK_SIZE = 8 * 1024;
const MAX_GRID_CELL_COUNT = MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;
/** The `r` attribute of a row or cell element that is not self-closing. */
const CELL_REFERENCE = /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,300}(?<!\/)>/g;

function assertUnzippedSize(byteCount: number): void {
  if (byteCount > MAX_UNZIPPED_BYTES) {
    throw new AppError(
      'import-workbook-too-large',
      `The workbook unzips to more than ${MAX_UNZIPPED_BYTES} bytes`,
    );
  }
}

/** The reader allocates every cell up to the last row and column that hold a value. */
function assertGridSize(xml: string): void {
  const filledRowNumbers = new Set<number>();
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of xml.matchAll(CELL_REFERENCE)) {
    const columnNumber = [...letters].reduce(
      (total, letter) => total * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, columnNumber);
    if (letters) filledRowNumbers.add(Number(digits));
    assertRowCount(filledRowNumbers.size - HEADER_SEARCH_ROW_COUNT);
  }
  if (rowCount * columnCount > MAX_GRID_CELL_COUNT) {
    throw new AppError(
      'import-workbook-too-large',
      `A sheet spans ${rowCount} rows and ${columnCount} columns, more than ${MAX_GRID_CELL_COUNT} cells`,
    );
  }
}

/** Rejects a workbook that is small only when zipped, before the reader loads it into memory. */
export function assertWorkbookSize(bytes: Buffer): void {
  let unzippedByteCount = 0;
  const unzip = new Unzip((entry) => {
    assertUnzippedSize(entry.originalSize ?? 0);
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      // The declared size is absent from a streamed archive, so the output is counted too.
      unzippedByteCount += chunk.length;
      assertUnzippedSize(unzippedByteCount);
      chunks.push(chunk);
      if (isFinal) assertGridSize(Buffer.concat(chunks).toString());
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE)
    unzip.push(bytes.subarray(offset, offset + CHUNK_SIZE), offset + CHUNK_SIZE >= bytes.length);
}
