import { addDays } from '../dates';
import { dateSchema } from '../fieldSchemas';
import { buildSearchKey } from '../search';
import type { IsoDate } from '../values';
import type { ImportOptions } from './options';
import { truncateCell, type Cell } from './table';

export type DateOrder = NonNullable<ImportOptions['dateOrder']>;

const EXCEL_EPOCH = '1899-12-30';
/** English, German, French, Spanish and Turkish names, without accents. */
const MONTH_PATTERNS = [
  /^(jan|ene|oca)/,
  /^(feb|fev|sub)/,
  /^(mar|mrz)/,
  /^(apr|avr|abr|nis)/,
  /^(may|mai)/,
  /^(jun|juin|haz)/,
  /^(jul|juil|tem)/,
  /^(aug|aou|ago|agu)/,
  /^(sep|eyl)/,
  /^(oct|okt|eki)/,
  /^(nov|kas)/,
  /^(dec|dez|dic|ara)/,
];
const TIME_SUFFIX = /(T|\s)\d{1,2}:\d\d.*$/;
const FILLER_WORD = /^(st|nd|rd|th|of|de|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;

function buildDate(year = '', month = '', day = ''): IsoDate | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return dateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** `dateOrder` applies only to all-numeric dates that end with the year. Any time is ignored. */
export function parseDateCell(cell: Cell, dateOrder: DateOrder): IsoDate | undefined {
  const text = truncateCell(cell).replace(TIME_SUFFIX, '');
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return dateSchema.safeParse(addDays(EXCEL_EPOCH, parseInt(text, 10))).data;
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const tokens = buildSearchKey(text).match(/\d+|[a-z]+/g) ?? [];
  const parts = tokens.filter((token) => !FILLER_WORD.test(token));
  if (parts.length !== 3) return undefined;
  const monthNameIndex = parts.findIndex((part) => /\D/.test(part));
  const [first = '', second, third] = parts.map((part, index) =>
    index === monthNameIndex
      ? String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(part)) + 1)
      : part,
  );
  if (first.length === 4) return buildDate(first, second, third);
  const isDayFirst = monthNameIndex === -1 ? dateOrder === 'dayFirst' : monthNameIndex === 1;
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** Decides the order once for all `cells`, or returns a cell that the user must be asked about. */
export function inferDateOrder(cells: readonly Cell[]): {
  dateOrder: DateOrder;
  ambiguousCell?: Cell;
} {
  const readings = [...new Set(cells)]
    .map((cell) => ({
      cell,
      dayFirst: parseDateCell(cell, 'dayFirst'),
      monthFirst: parseDateCell(cell, 'monthFirst'),
    }))
    .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const requiresDayFirst = readings.some(({ monthFirst }) => !monthFirst);
  const requiresMonthFirst = readings.some(({ dayFirst }) => !dayFirst);
  if (requiresDayFirst !== requiresMonthFirst)
    return { dateOrder: requiresDayFirst ? 'dayFirst' : 'monthFirst' };
  const example = readings.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst);
  return { dateOrder: 'dayFirst', ambiguousCell: (example ?? readings[0])?.cell };
}
