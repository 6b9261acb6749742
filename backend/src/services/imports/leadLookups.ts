import { buildGradeIndex } from '@tonnebook/shared/imports/leadCells';
import type { LeadLookups } from '@tonnebook/shared/imports/leadRows';
import { COUNTRY_NAMES } from '@tonnebook/shared/reference/countries';
import type { Grade } from '@tonnebook/shared/reference/grades';
import { buildSearchKey } from '@tonnebook/shared/search';
import type { CountryCode } from '@tonnebook/shared/values';
import countryAliases from './countryAliases.json';

/** Where two languages give one name to different countries, the later language wins. */
const COUNTRY_NAME_LANGUAGES = ['zh', 'ar', 'tr', 'pt', 'nl', 'it', 'es', 'fr', 'de', 'en'];

function buildCountryKey(name: string): string {
  return buildSearchKey(name)
    .replace(/\bsaint\b/, 'st')
    .replace(/\b(the|and)\b| /g, '');
}

function buildCountryIndex(): Map<string, CountryCode> {
  const countryIndex = new Map<string, CountryCode>();
  for (const language of COUNTRY_NAME_LANGUAGES) {
    const displayNames = new Intl.DisplayNames(language, { type: 'region' });
    for (const [code, englishName] of Object.entries(COUNTRY_NAMES))
      countryIndex.set(buildCountryKey(displayNames.of(code) ?? englishName), code);
  }
  for (const [code, aliases] of Object.entries(countryAliases))
    for (const alias of aliases) countryIndex.set(buildCountryKey(alias), code);
  return countryIndex;
}

export async function loadLeadLookups(grades: readonly Grade[]): Promise<LeadLookups> {
  const { isSupportedCountry, parsePhoneNumberFromString } = await import('libphonenumber-js');
  const countryIndex = buildCountryIndex();
  return {
    gradeIndex: buildGradeIndex(grades),

    findCountry(name) {
      const key = buildCountryKey(name);
      if (Object.hasOwn(COUNTRY_NAMES, key.toUpperCase())) return key.toUpperCase();
      // "Mumbai, India" ends with a name. A code there, as in "Chicago, IL", is often a state's.
      const lastPart = name.slice(name.lastIndexOf(',') + 1);
      return countryIndex.get(key) ?? countryIndex.get(buildCountryKey(lastPart));
    },

    parsePhone(text, country) {
      const phoneNumber = parsePhoneNumberFromString(text.replace(/^00/, '+'), {
        defaultCountry: country && isSupportedCountry(country) ? country : undefined,
        extract: false,
      });
      return phoneNumber?.isPossible() && !phoneNumber.ext ? phoneNumber : undefined;
    },
  };
}
