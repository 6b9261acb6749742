import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import { formatDateTime, formatMoney, formatPercent } from '@tonnebook/shared/format';
import type { CurrencyCode, Decimal } from '@tonnebook/shared/values';
import type { ParseKeys } from 'i18next';
import { i18n } from '../i18n';

export interface FormatContext {
  /** The audited record's currency. */
  currency: CurrencyCode;
  baseCurrency: CurrencyCode;
  getMemberName(memberId: string): string;
}

/** Each formatter declares the type of its field, so the common parameter type is `never`. */
export type ValueFormatter<Result = string> = (value: never, context: FormatContext) => Result;

const ENUM_KEY_PREFIXES = ['team.audit.value', 'common.status', 'common.role', 'common.metal'];

export function formatEnum(value: string): string {
  return i18n.t(ENUM_KEY_PREFIXES.map((prefix) => `${prefix}.${value}` as ParseKeys));
}

export function formatEnumList(values: string[]): string {
  return formatTextList(values.map(formatEnum));
}

export function formatTextList(values: string[]): string {
  return values.join(', ');
}

export function formatBoolean(value: boolean): string {
  return i18n.t(value ? 'team.audit.yes' : 'team.audit.no');
}

export function formatMember(memberId: string, { getMemberName }: FormatContext): string {
  return getMemberName(memberId);
}

export function formatRecordMoney(amount: Decimal, { currency }: FormatContext): string {
  return formatMoney(amount, currency);
}

export function formatBaseMoney(amount: Decimal, { baseCurrency }: FormatContext): string {
  return formatMoney(amount, baseCurrency);
}

export function formatUsd(amount: Decimal): string {
  return formatMoney(amount, 'USD');
}

export function formatRateToBase(rate: Decimal, context: FormatContext): string {
  return formatExchangeRate({
    fromCurrency: context.currency,
    toCurrency: context.baseCurrency,
    rate,
  });
}

export function formatWeight(weight: number): string {
  return formatPercent(String(weight));
}

/** 0 means that no session was ever revoked. */
export function formatEpochSeconds(seconds: number): string {
  return seconds > 0 ? formatDateTime(seconds * 1_000) : '';
}

export function formatImageCount(urls: string | string[]): string {
  const count = [urls].flat().length;
  return count > 0 ? i18n.t('team.audit.imageCount', { count }) : '';
}
