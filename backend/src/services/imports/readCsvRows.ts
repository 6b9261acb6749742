import { AppError } from '@tonnebook/shared/errors';
import { MAX_IMPORT_COLUMNS } from '@tonnebook/shared/imports/options';
import {
  findHeaderRow,
  HEADER_SEARCH_ROW_COUNT,
  type HeaderRules,
  type TableRow,
} from '@tonnebook/shared/imports/table';
import Papa from 'papaparse';
import { assertRowCount, buildSourceRow } from './sourceRows';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64 * 1024;

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError(
      'import-not-utf8',
      'The file is not UTF-8 text; save it as CSV UTF-8 or XLSX',
    );
  }
}

/**
 * Returns the delimiter that reveals the most known headers, or else splits the most rows. Papa's
 * own guess needs rows of equal length, so title rows and decimal commas mislead it.
 */
function chooseDelimiter(text: string, rules: HeaderRules): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const sample = text.slice(0, SAMPLE_LENGTH);
    const rows = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' }).data.map(
      (cells, index) => ({ rowNumber: index + 1, cells: cells.slice(0, MAX_IMPORT_COLUMNS) }),
    );
    const splitRows = rows.filter(({ cells }) => cells.length > 1);
    const { fieldCount } = findHeaderRow(splitRows, rules);
    return { delimiter, fieldCount, splitRowCount: splitRows.length };
  });
  return candidates.sort(
    (first, second) =>
      second.fieldCount - first.fieldCount || second.splitRowCount - first.splitRowCount,
  )[0]?.delimiter;
}

export function readCsvRows(bytes: Buffer, rules: HeaderRules): TableRow[] {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').trimEnd();
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, rules),
    step({ data: values, errors: [error] }) {
      rowNumber += 1;
      if (error) {
        throw new AppError('import-unclosed-quote', `Row ${rowNumber}: ${error.message}`, {
          rowNumber,
        });
      }
      const row = buildSourceRow(rowNumber, values);
      if (row) rows.push(row);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    },
  });
  return rows;
}
