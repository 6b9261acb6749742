const MAX_PREFIX_LENGTH = 20;
const MAX_INDEXED_WORDS = 8;

// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
};

/** Lower-cases `text`, removes accents and replaces punctuation with single spaces. */
export function buildSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ıßøłđæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns the `array-contains` value that finds `searchText` in `searchTokens`. */
export function buildQueryToken(searchText: string): string {
  return [...buildSearchKey(searchText)].slice(0, MAX_PREFIX_LENGTH).join('').trim();
}

/** Returns every prefix that starts at a word of one of `texts`, including multi-word prefixes. */
export function buildSearchTokens(texts: readonly string[]): string[] {
  const tokens = new Set<string>();
  for (const text of texts) {
    const terms = buildSearchKey(text).split(' ');
    for (const termIndex of terms.slice(0, MAX_INDEXED_WORDS).keys()) {
      let prefix = '';
      for (const character of buildQueryToken(terms.slice(termIndex).join(' '))) {
        prefix += character;
        tokens.add(prefix.trim());
      }
    }
  }
  return [...tokens];
}
