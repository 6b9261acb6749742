import Big from 'big.js';
import type { Decimal } from './values';

export type DecimalSeparator = '.' | ',';

// The second alternative is Indian grouping, as in 12,34,567.
const GROUPED_INTEGER = /^([1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;

/** Converts Arabic-Indic digits and separators to ASCII and removes spacing between digits. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/\u2212/g, '-')
    .replace(/[\s'’\u066C]/g, '');
}

function parseWithSeparator(text: string, decimalSeparator: DecimalSeparator): Decimal | undefined {
  const match = /^(-?)([\d.,]*\d[\d.,]*)$/.exec(normalizeCharacters(text));
  if (!match) return undefined;
  const [, sign = '', digits = ''] = match;
  const [integerPart = '', fractionPart = '', ...extraParts] = digits.split(decimalSeparator);
  const groups = integerPart.split(/[.,]/);
  const isValidInteger = groups.length === 1 || GROUPED_INTEGER.test(groups.join('_'));
  if (!isValidInteger || extraParts.length > 0 || /\D/.test(fractionPart)) return undefined;
  return new Big(`${sign}0${groups.join('')}.${fractionPart}0`).toFixed();
}

/** Parses a typed money amount. A separator before exactly three digits groups thousands. */
export function parseAmountInput(text: string): Decimal | undefined {
  const endsWithDotGroup = /\.\d{3}$/.test(normalizeCharacters(text));
  return parseQuantityInput(text, endsWithDotGroup ? ',' : '.');
}

/** Parses typed tonnes, rates and percentages. `decimalSeparator` decides ambiguous input. */
export function parseQuantityInput(
  text: string,
  decimalSeparator: DecimalSeparator,
): Decimal | undefined {
  const otherSeparator = decimalSeparator === '.' ? ',' : '.';
  return parseWithSeparator(text, decimalSeparator) ?? parseWithSeparator(text, otherSeparator);
}
