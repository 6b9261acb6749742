import { expect, it } from 'vitest';
import { buildDocumentSearchTokens } from '../src/documentSearch';
import { buildQueryToken } from '../src/search';

it.each(['SC-2027-0031', 'sc-2027', '2027-0031', '0031', '31', 'SC 31', 'celik'])(
  'finds a document by "%s"',
  (searchText) => {
    expect(buildDocumentSearchTokens(['SC-2027-0031'], ['İzmir Çelik'])).toContain(
      buildQueryToken(searchText),
    );
  },
);
