/** Reads import files without Firestore. Each file library loads on first use. */
import type { ImportRequest } from '@tonnebook/shared/commands/imports';
import type { LeadInput } from '@tonnebook/shared/crm/leads';
import { AppError } from '@tonnebook/shared/errors';
import {
  LEAD_HEADER_RULES,
  PRICE_HEADER_RULES,
  RATE_HEADER_RULES,
} from '@tonnebook/shared/imports/headerRules';
import { parseLeadRows } from '@tonnebook/shared/imports/leadRows';
import { assertImportSize } from '@tonnebook/shared/imports/options';
import type { ImportPreview, ParsedRows } from '@tonnebook/shared/imports/preview';
import { parsePriceRows } from '@tonnebook/shared/imports/priceRows';
import { parseRateRows } from '@tonnebook/shared/imports/rateRows';
import {
  buildTable,
  findHeaderRow,
  type HeaderRules,
  type Table,
} from '@tonnebook/shared/imports/table';
import type { DatedRate, MetalPrice } from '@tonnebook/shared/records/price';
import type { Grade } from '@tonnebook/shared/reference/grades';
import type { IsoDate } from '@tonnebook/shared/values';
import { loadLeadLookups } from './leadLookups';
import { assertRowCount, type SourceSheet } from './sourceRows';

async function readSheets(
  { fileName, base64 }: ImportRequest,
  rules: HeaderRules,
): Promise<SourceSheet[]> {
  assertImportSize(Buffer.byteLength(base64, 'base64'));
  const bytes = Buffer.from(base64, 'base64');
  if (/\.xls[xm]?$/i.test(fileName)) {
    const { readXlsxSheets } = await import('./readXlsxSheets');
    return readXlsxSheets(bytes);
  }
  const { readCsvRows } = await import('./readCsvRows');
  return [{ name: '', rows: readCsvRows(bytes, rules) }];
}

/** Returns the index of the first sheet with the most recognized headers, ignoring empty sheets. */
function chooseSheetIndex(sheets: readonly SourceSheet[], rules: HeaderRules): number {
  const scores = sheets.map(({ rows }) =>
    rows.length > 0 ? findHeaderRow(rows, rules).fieldCount : -1,
  );
  return scores.indexOf(Math.max(...scores));
}

async function parseImportFile<Item>(
  request: ImportRequest,
  rules: HeaderRules,
  parseRows: (table: Table) => ParsedRows<Item> | Promise<ParsedRows<Item>>,
): Promise<ImportPreview<Item>> {
  const sheets = await readSheets(request, rules);
  const { sheetIndex = chooseSheetIndex(sheets, rules), fields } = request.options;
  const table = buildTable(sheets[sheetIndex]?.rows ?? [], rules, fields);
  if (table.rows.length === 0) throw new AppError('import-no-rows', 'The sheet has no data rows');
  assertRowCount(table.rows.length);
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex,
    columns: table.columns,
    ...(await parseRows(table)),
  };
}

export function parseLeadFile(
  request: ImportRequest,
  grades: readonly Grade[],
): Promise<ImportPreview<LeadInput>> {
  return parseImportFile(request, LEAD_HEADER_RULES, async (table) =>
    parseLeadRows(table, request.options, await loadLeadLookups(grades)),
  );
}

export function parsePriceFile(
  request: ImportRequest,
  today: IsoDate,
): Promise<ImportPreview<MetalPrice>> {
  return parseImportFile(request, PRICE_HEADER_RULES, (table) =>
    parsePriceRows(table, request.options, today),
  );
}

export function parseRateFile(request: ImportRequest): Promise<ImportPreview<DatedRate>> {
  return parseImportFile(request, RATE_HEADER_RULES, (table) =>
    parseRateRows(table, request.options),
  );
}
