import { positiveAmountSchema } from '../fieldSchemas';
import { formatAmount, formatDate } from '../format';
import { roundMoney } from '../money';
import { applyPointChanges } from '../prices/history';
import { findPriceWarning } from '../prices/movement';
import type { MetalPrice } from '../records/price';
import { METALS } from '../reference/metals';
import type { Decimal, IsoDate } from '../values';
import { listValueCells, parseDatedRows, resolveCellFormats } from './datedRows';
import { findMetal, isOtherFigure } from './headerRules';
import { parseNumberCell } from './numberCells';
import type { ImportField, ImportOptions } from './options';
import {
  hasUnansweredQuestion,
  listReadyRecords,
  type ImportRow,
  type ParsedRows,
} from './preview';
import {
  buildInvalidRow,
  buildIssue,
  buildReadyRow,
  buildSkippedRow,
  flagRepeatedValues,
  flagStoredValues,
  reviewReadyRows,
  type ValueIdentity,
} from './rows';
import { getCellText, hasField, type Table, type TableRow } from './table';

const PRICE_FIELDS = [...METALS, 'price'] as const;

const PRICE_IDENTITY: ValueIdentity<MetalPrice> = {
  getKey: ({ metal, date }) => `${metal}-${date}`,
  formatValue: ({ price }) => formatAmount(price),
};

/** Returns the result for a row whose own cells say that it holds no cash price in USD. */
function findExcludedRow(table: Table, row: TableRow): ImportRow<never> | undefined {
  const labels = [getCellText(table, row, 'metal'), getCellText(table, row, 'priceType')];
  const otherFigure = labels.find(isOtherFigure);
  if (otherFigure) return buildSkippedRow(row, 'not-cash-price', otherFigure);
  const currency = getCellText(table, row, 'currency');
  return /^(us|\$|$)/i.test(currency) ? undefined : buildInvalidRow(row, 'not-usd', currency);
}

/** Reads a column per metal, or a price column whose metal is in a cell or in `options`. */
export function parsePriceRows(
  table: Table,
  options: ImportOptions,
  today: IsoDate,
): ParsedRows<MetalPrice> {
  const missingFields: ImportField[] = [];
  if (!hasField(table, 'date')) missingFields.push('date');
  if (!PRICE_FIELDS.some((field) => hasField(table, field))) missingFields.push('price');
  const formats = resolveCellFormats(table, options, PRICE_FIELDS, '.');
  const { questions } = formats;
  const hasMetalColumn = hasField(table, 'metal');
  if (hasField(table, 'price') && !hasMetalColumn) questions.push({ name: 'metal' });
  if (missingFields.length > 0 || hasUnansweredQuestion(questions, options))
    return { missingFields, questions, rows: [] };

  const rows = parseDatedRows<MetalPrice>(table, formats.dateOrder, (row, date) => {
    const priceCells = listValueCells(table, row, PRICE_FIELDS);
    if (priceCells.length === 0) return buildSkippedRow(row, 'no-price');
    if (date > today) return buildInvalidRow(row, 'future-date', formatDate(date));
    const excludedRow = findExcludedRow(table, row);
    if (excludedRow) return excludedRow;

    const metalText = getCellText(table, row, 'metal');
    const rowMetal = hasMetalColumn ? findMetal(metalText) : options.metal;
    return priceCells.map(({ column, cell }) => {
      const metal = METALS.find((candidate) => candidate === column.field) ?? rowMetal;
      if (!metal) return buildInvalidRow(row, 'unknown-metal', metalText);
      const amount = parseNumberCell(cell, formats.decimalSeparator);
      const price = positiveAmountSchema.safeParse(amount && roundMoney(amount)).data;
      if (!price) return buildInvalidRow(row, 'invalid-number', cell);
      return buildReadyRow(row, { metal, date, price });
    });
  });
  return { missingFields, questions, rows: flagRepeatedValues(rows, PRICE_IDENTITY) };
}

/** Maps the key of each price to the one before it. Of two prices with one key, the later wins. */
function mapPreviousPrices(prices: readonly MetalPrice[]): Map<string, Decimal | undefined> {
  return new Map(
    METALS.flatMap((metal) => {
      const metalPrices = prices.filter((price) => price.metal === metal);
      return applyPointChanges([], metalPrices).map(
        (point, index, points) =>
          [PRICE_IDENTITY.getKey({ ...point, metal }), points[index - 1]?.price] as const,
      );
    }),
  );
}

/** Flags prices that are already stored, replace a stored one, or need confirmation. */
export function reviewPriceRows(
  rows: readonly ImportRow<MetalPrice>[],
  storedPrices: readonly MetalPrice[],
): ImportRow<MetalPrice>[] {
  const previousPrices = mapPreviousPrices([...storedPrices, ...listReadyRecords(rows)]);
  return reviewReadyRows(flagStoredValues(rows, storedPrices, PRICE_IDENTITY), (record) => {
    const previousPrice = previousPrices.get(PRICE_IDENTITY.getKey(record));
    const warning = findPriceWarning(record.price, previousPrice);
    if (!warning) return undefined;
    return {
      status: 'ready',
      issue: buildIssue(warning, previousPrice && formatAmount(previousPrice)),
    };
  });
}
