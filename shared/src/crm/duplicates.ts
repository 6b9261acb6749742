import { buildSearchKey } from '../search';

// Search keys have no punctuation, so "A.Ş." is "a s" and "L.L.C." is "l l c".
const LEGAL_FORM_SUFFIX =
  / (a ?s|ag|b ?v|bhd|co|company|corp|corporation|dmcc|fzc|fzco|fze|gmbh|inc|l ?l ?c|limited|llp|ltd|n ?v|plc|private|pte|pty|pvt|s ?a|s ?p ?a|s ?r ?l|sdn|sti)$/;

/**
 * Returns the search key of `company` without its trailing legal forms. Two names with the same
 * key are likely the same company: `'Mundra Alloys Pvt. Ltd.'` → `mundra alloys`.
 */
export function buildCompanyKey(company: string): string {
  let companyKey = buildSearchKey(company);
  while (LEGAL_FORM_SUFFIX.test(companyKey)) companyKey = companyKey.replace(LEGAL_FORM_SUFFIX, '');
  return companyKey;
}
