import Big from 'big.js';
import { parseAmountInput, type DecimalSeparator } from '../decimalInput';
import { AppError } from '../errors';
import { formatExchangeRate, getExchangeRateId } from '../exchangeRates';
import { currencySchema, exchangeRateSchema } from '../fieldSchemas';
import type { DatedRate } from '../records/price';
import type { IsoDate } from '../values';
import { listValueCells, parseDatedRows, resolveCellFormats, type ValueCell } from './datedRows';
import { findCurrencyPair } from './headerRules';
import { parseNumberCell } from './numberCells';
import { MAX_IMPORT_RATES, type ImportOptions } from './options';
import { hasUnansweredQuestion, type ImportRow, type ParsedRows } from './preview';
import {
  buildInvalidRow,
  buildReadyRow,
  buildSkippedRow,
  flagRepeatedValues,
  flagStoredValues,
  type ValueIdentity,
} from './rows';
import { getCellText, hasField, type Table, type TableRow } from './table';

const CURRENCY_FIELDS = ['fromCurrency', 'toCurrency'] as const;

const RATE_IDENTITY: ValueIdentity<DatedRate> = {
  getKey: getExchangeRateId,
  formatValue: formatExchangeRate,
};

interface RateFile {
  table: Table;
  options: ImportOptions;
  decimalSeparator: DecimalSeparator;
}

/** Returns the currencies that neither a column nor the header of every rate column names. */
function listUnnamedCurrencies(table: Table): (typeof CURRENCY_FIELDS)[number][] {
  const hasPairHeaders = table.columns.every(
    ({ field, header }) => field !== 'rate' || findCurrencyPair(header).length > 0,
  );
  if (hasPairHeaders || hasField(table, 'pair')) return [];
  return CURRENCY_FIELDS.filter((field) => !hasField(table, field));
}

function readCurrencies({ table, options }: RateFile, row: TableRow, header: string): string[] {
  const headerPair = findCurrencyPair(header);
  if (headerPair.length > 0) return headerPair;
  if (hasField(table, 'pair')) {
    const pairText = getCellText(table, row, 'pair');
    const cellPair = findCurrencyPair(pairText);
    return cellPair.length > 0 ? cellPair : [pairText];
  }
  return CURRENCY_FIELDS.map((field) =>
    hasField(table, field) ? getCellText(table, row, field).toUpperCase() : (options[field] ?? ''),
  );
}

function parseRateCell(
  file: RateFile,
  row: TableRow,
  date: IsoDate,
  { column, cell }: ValueCell,
): ImportRow<DatedRate> {
  const [fromCurrency = '', toCurrency = ''] = readCurrencies(file, row, column.header);
  const unknownCode = [fromCurrency, toCurrency].find(
    (code) => !currencySchema.safeParse(code).success,
  );
  if (unknownCode !== undefined) return buildInvalidRow(row, 'unknown-currency', unknownCode);
  if (fromCurrency === toCurrency) return buildInvalidRow(row, 'same-currency', fromCurrency);

  // Central banks quote some currencies per 100 or 1,000 units.
  const unitsText = getCellText(file.table, row, 'units') || '1';
  const units = exchangeRateSchema.safeParse(parseAmountInput(unitsText)).data;
  if (!units) return buildInvalidRow(row, 'invalid-number', unitsText);
  const amount = parseNumberCell(cell, file.decimalSeparator);
  const rate = exchangeRateSchema.safeParse(amount && new Big(amount).div(units).toFixed()).data;
  if (!rate) return buildInvalidRow(row, 'invalid-number', cell);
  return buildReadyRow(row, { fromCurrency, toCurrency, rate, date });
}

function assertRateCount(table: Table): void {
  const rateCount = table.rows.reduce(
    (count, row) => count + listValueCells(table, row, ['rate']).length,
    0,
  );
  if (rateCount <= MAX_IMPORT_RATES) return;
  throw new AppError(
    'import-too-many-rates',
    `rateCount must be at most ${MAX_IMPORT_RATES}, received ${rateCount}`,
  );
}

export function parseRateRows(table: Table, options: ImportOptions): ParsedRows<DatedRate> {
  assertRateCount(table);
  const missingFields = (['date', 'rate'] as const).filter((field) => !hasField(table, field));
  const { dateOrder, decimalSeparator, questions } = resolveCellFormats(
    table,
    options,
    ['rate'],
    ',',
  );
  questions.push(...listUnnamedCurrencies(table).map((name) => ({ name })));
  if (missingFields.length > 0 || hasUnansweredQuestion(questions, options))
    return { missingFields, questions, rows: [] };

  const file = { table, options, decimalSeparator };
  const rows = parseDatedRows<DatedRate>(table, dateOrder, (row, date) => {
    const rateCells = listValueCells(table, row, ['rate']);
    if (rateCells.length === 0) return buildSkippedRow(row, 'no-rate');
    return rateCells.map((rateCell) => parseRateCell(file, row, date, rateCell));
  });
  return { missingFields, questions, rows: flagRepeatedValues(rows, RATE_IDENTITY) };
}

/** Flags rates that are already stored or replace a stored one. */
export function reviewRateRows(
  rows: readonly ImportRow<DatedRate>[],
  storedRates: readonly DatedRate[],
): ImportRow<DatedRate>[] {
  return flagStoredValues(rows, storedRates, RATE_IDENTITY);
}
