import { describe, expect, it } from 'vitest';
import { findMissingIndexes, readIndexFile } from '../indexes/indexCheck';

function buildLeadsIndex(order) {
  return {
    collectionGroup: 'leads',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'ownerId', order: 'ASCENDING' },
      { fieldPath: 'updatedAt', order },
    ],
  };
}

describe('findMissingIndexes', () => {
  it('accepts a declared composite index', () => {
    const index = buildLeadsIndex('DESCENDING');

    expect(findMissingIndexes([index], { indexes: [index], fieldOverrides: [] })).toEqual([]);
  });

  it('reports an index that is declared only in the other direction', () => {
    const index = buildLeadsIndex('DESCENDING');

    expect(
      findMissingIndexes([index], { indexes: [buildLeadsIndex('ASCENDING')], fieldOverrides: [] }),
    ).toEqual([index]);
  });

  it('accepts a field override for a single-field collection-group query', () => {
    const index = {
      collectionGroup: 'tasks',
      queryScope: 'COLLECTION_GROUP',
      fields: [{ fieldPath: 'dueAt', order: 'ASCENDING' }],
    };
    const override = {
      collectionGroup: 'tasks',
      fieldPath: 'dueAt',
      indexes: [{ queryScope: 'COLLECTION_GROUP', order: 'ASCENDING' }],
    };

    expect(findMissingIndexes([index], { indexes: [], fieldOverrides: [override] })).toEqual([]);
  });
});

it("declares no more than Firestore's default limit of 200 composite indexes", () => {
  expect(readIndexFile().indexes.length).toBeLessThanOrEqual(200);
});
