import type { DecimalSeparator } from '@tonnebook/shared/decimalInput';
import { currencySchema } from '@tonnebook/shared/fieldSchemas';
import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceCurrency(): string {
  return currencySchema.safeParse(getLocales()[0].currencyCode).data ?? 'USD';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}
