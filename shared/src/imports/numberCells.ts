import Big from 'big.js';
import { parseQuantityInput, type DecimalSeparator } from '../decimalInput';
import type { Decimal } from '../values';
import { truncateCell, type Cell } from './table';

/** A spreadsheet keeps 15 digits; further ones are floating-point error. */
const SPREADSHEET_PRECISION = 15;
/** Excel writes a small rate as `6.1E-05`. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e[+-]?\d\d?$/i;
const UNIT_TEXT = /us\$|usd|\$|(\/|per)\s*(mt|tonne|ton|t)$/gi;

function removeUnits(text: string): string {
  return truncateCell(text).replace(UNIT_TEXT, '');
}

/** `decimalSeparator` decides only text that has two readings, such as `1.234`. */
export function parseNumberCell(
  cell: Cell,
  decimalSeparator: DecimalSeparator,
): Decimal | undefined {
  if (typeof cell === 'number') return new Big(cell).prec(SPREADSHEET_PRECISION).toFixed();
  const text = removeUnits(cell);
  if (SCIENTIFIC_NOTATION.test(text)) return new Big(text.replace(',', '.')).toFixed();
  return parseQuantityInput(text, decimalSeparator);
}

function isAmbiguousNumber(text: string): boolean {
  return parseNumberCell(text, '.') !== parseNumberCell(text, ',');
}

/** In a number with one reading, the last separator is decimal unless it is repeated. */
function findDecimalSeparator(text: string): DecimalSeparator | undefined {
  const [last, previous] = (text.match(/[.,]/g) ?? []).reverse();
  if (!last || isAmbiguousNumber(text) || !parseNumberCell(text, '.')) return undefined;
  return (last === '.') === (last !== previous) ? '.' : ',';
}

/**
 * Decides the separator once for all `cells`, or returns a cell that the user must be asked about.
 * Without evidence it is a point, unless an ambiguous cell contains `unexpectedSeparator`: a price
 * rarely has three decimal places (`9.360`), and a rate rarely has thousands (`3,673`).
 */
export function inferDecimalSeparator(
  cells: readonly Cell[],
  unexpectedSeparator: DecimalSeparator,
): { decimalSeparator: DecimalSeparator; ambiguousCell?: Cell } {
  const texts = [...new Set(cells)].filter((cell) => typeof cell === 'string');
  const [separator, conflictingSeparator] = new Set(
    texts.map(findDecimalSeparator).filter(Boolean),
  );
  if (separator && !conflictingSeparator) return { decimalSeparator: separator };
  const ambiguousCell = texts.find(
    (text) =>
      (conflictingSeparator || text.includes(unexpectedSeparator)) && isAmbiguousNumber(text),
  );
  return { decimalSeparator: '.', ambiguousCell };
}
