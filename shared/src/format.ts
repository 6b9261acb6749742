import Big from 'big.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundMoney, roundTonnes } from './money';
import type { CurrencyCode, Decimal, Instant, IsoDate, IsoMonth } from './values';

function groupThousands(value: Decimal): string {
  return value.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `'7200.5'` → `7,200.50` */
export function formatAmount(amount: Decimal): string {
  return groupThousands(roundMoney(amount));
}

/** `'-7200.5'` → `−7,200.50`, with a typographic minus sign. */
export function formatSignedAmount(amount: Decimal): string {
  return formatAmount(amount).replace('-', '−');
}

/** `'7200.5', 'USD'` → `USD 7,200.50` */
export function formatMoney(amount: Decimal, currency: CurrencyCode): string {
  return `${currency} ${formatAmount(amount)}`;
}

const COMPACT_UNITS = [
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];

/** `'3120207.42'` → `3.12M` */
export function formatCompactAmount(amount: Decimal): string {
  const rounded = new Big(amount).prec(3);
  const unit = COMPACT_UNITS.find(({ divisor }) => rounded.abs().gte(divisor));
  return unit ? `${rounded.div(unit.divisor).toFixed()}${unit.suffix}` : rounded.round().toFixed();
}

/** `'77.42'` → `77.420 t` */
export function formatTonnes(tonnes: Decimal): string {
  return `${groupThousands(roundTonnes(tonnes))} t`;
}

/** `'92.50'` → `92.5%` */
export function formatPercent(percent: Decimal): string {
  return `${new Big(percent).toFixed()}%`;
}

/** `'2027-03-05'` → `5 Mar 2027`, in every device time zone. */
export function formatDate(date: IsoDate): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** `'2027-03-05'` → `5 Mar` */
export function formatShortDate(date: IsoDate): string {
  return format(parseISO(date), 'd MMM');
}

/** `'2027-03'` → `March 2027` */
export function formatMonth(month: IsoMonth): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** Formats `instant` in the device's time zone, as `5 Mar 2027, 14:30`. */
export function formatDateTime(instant: Instant): string {
  return format(instant, 'd MMM yyyy, HH:mm');
}

/** `'Jamnagar Brass Works'` → `JB` */
export function getInitials(name: string): string {
  const nameParts = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return nameParts
    .slice(0, 2)
    .map((namePart) => [...namePart][0])
    .join('')
    .toUpperCase();
}
