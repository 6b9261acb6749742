import { buildSearchTokens } from './search';

/** `SC-2027-0031` is found by itself, by `2027-0031`, by `0031`, by `31` and by `SC 31`. */
function listNumberSpellings(documentNumber: string): string[] {
  return [documentNumber, documentNumber.replace(/-\d{4}-0*/, ' ')];
}

/** Returns the `searchTokens` of a record that is found by `documentNumbers` and by `texts`. */
export function buildDocumentSearchTokens(
  documentNumbers: readonly string[],
  texts: readonly string[],
): string[] {
  return buildSearchTokens([...documentNumbers.flatMap(listNumberSpellings), ...texts]);
}
