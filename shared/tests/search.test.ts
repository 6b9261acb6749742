import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildQueryToken, buildSearchKey, buildSearchTokens } from '../src/search';

describe('search', () => {
  it.each([
    ['İzmir Çelik', 'izmir celik'],
    ['Işık Döküm', 'isik dokum'],
    [' Mehta,  Sons & Co ', 'mehta sons co'],
    ['Großhandel Łódź', 'grosshandel lodz'],
  ])('normalizes %s', (text, expected) => {
    expect(buildSearchKey(text)).toBe(expected);
  });

  it.each(['izmir', 'ÇEL', 'izmir cel', 'celik sanayi ve ticaret'])(
    'finds a company by "%s"',
    (searchText) => {
      expect(buildSearchTokens(['İzmir Çelik Sanayi ve Ticaret'])).toContain(
        buildQueryToken(searchText),
      );
    },
  );

  it('does not match the middle of a word', () => {
    expect(buildSearchTokens(['İzmir Çelik'])).not.toContain('zmir');
  });

  it('finds any name by any prefix that starts at a word', () => {
    const wordsArbitrary = fc.array(fc.stringMatching(/^[A-Za-zçöüİ0-9]{1,12}$/), {
      minLength: 1,
      maxLength: 8,
    });
    fc.assert(
      fc.property(
        wordsArbitrary,
        fc.nat(),
        fc.integer({ min: 1, max: 40 }),
        (words, wordIndex, length) => {
          const searchText = words
            .slice(wordIndex % words.length)
            .join(' ')
            .slice(0, length);
          expect(buildSearchTokens([words.join(' ')])).toContain(buildQueryToken(searchText));
        },
      ),
    );
  });
});
