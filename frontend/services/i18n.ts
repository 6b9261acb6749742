import 'intl-pluralrules';
import {
  formatAmount,
  formatDate,
  formatMonth,
  formatShortDate,
  formatTonnes,
} from '@tonnebook/shared/format';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '../locales/en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});

/** Locale strings name these as in `{{balance, amount}}`. */
const FORMATTERS = {
  amount: formatAmount,
  date: formatDate,
  shortdate: formatShortDate,
  month: formatMonth,
  tonnes: formatTonnes,
};

for (const [name, formatValue] of Object.entries(FORMATTERS)) {
  i18n.services.formatter?.add(name, (value: string) => formatValue(value));
}
