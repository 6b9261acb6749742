import type { ContactFields } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';

// Without it, an Arabic contact name lays the whole caption out from right to left.
const LEFT_TO_RIGHT_MARK = '\u200E';

/** `R. Mehta · 🇮🇳 India`, followed by `ownerText` if it is given. */
export function formatContactCaption(
  { contactName, country }: ContactFields,
  ownerText?: string,
): string {
  const parts = [contactName, formatCountry(country), ownerText];
  return LEFT_TO_RIGHT_MARK + parts.filter(Boolean).join(' · ');
}
