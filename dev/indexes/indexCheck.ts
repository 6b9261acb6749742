/** Production rejects a query that lacks its index, and the emulator does not. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../stack/environment';
import { INDEX_USAGE_DIRECTORY } from './indexUsage';

const INDEX_FILE_PATH = path.join(REPOSITORY_DIRECTORY, 'backend/firestore.indexes.json');

type QueryScope = 'COLLECTION' | 'COLLECTION_GROUP';
type FieldMode = { order?: string; arrayConfig?: string };

interface Index {
  collectionGroup: string;
  queryScope: QueryScope;
  fields: (FieldMode & { fieldPath: string })[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (FieldMode & { queryScope: QueryScope })[];
  }[];
}

interface UsageReport {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

const DEFAULT_FIELD_MODES: FieldMode[] = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }];

export function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldTexts = fields.map(
    (field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`,
  );
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

export function readIndexFile(): IndexFile {
  return JSON.parse(readFileSync(INDEX_FILE_PATH, 'utf8'));
}

/** The indexes that the queries of the last test run needed. */
export function readUsedIndexes(): Index[] {
  return readdirSync(INDEX_USAGE_DIRECTORY)
    .flatMap(
      (fileName) =>
        (
          JSON.parse(
            readFileSync(path.join(INDEX_USAGE_DIRECTORY, fileName), 'utf8'),
          ) as UsageReport
        ).reports ?? [],
    )
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3) ?? '',
      queryScope: index.queryScope,
      fields: index.fields.filter((field) => field.fieldPath !== '__name__'),
    }))
    .filter((index) => index.fields.length > 0);
}

export function findMissingIndexes(usedIndexes: Index[], indexFile: IndexFile): Index[] {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const missingByName = new Map(usedIndexes.map((index) => [formatIndex(index), index]));
  for (const index of [...indexFile.indexes, ...singleFieldIndexes])
    missingByName.delete(formatIndex(index));
  return [...missingByName.values()];
}

/** A single-field collection-group index is an override, which must repeat the field's defaults. */
export function addIndexes(indexFile: IndexFile, indexes: Index[]): void {
  for (const index of indexes) {
    const {
      collectionGroup,
      queryScope,
      fields: [field, ...otherFields],
    } = index;
    if (!field || otherFields.length > 0) {
      indexFile.indexes.push(index);
      continue;
    }
    const { fieldPath, ...mode } = field;
    const defaults = DEFAULT_FIELD_MODES.map((defaultMode) => ({
      ...defaultMode,
      queryScope: 'COLLECTION' as const,
    }));
    indexFile.fieldOverrides.push({
      collectionGroup,
      fieldPath,
      indexes: [...defaults, { ...mode, queryScope }],
    });
  }
  indexFile.indexes.sort((first, second) => formatIndex(first).localeCompare(formatIndex(second)));
  writeFileSync(INDEX_FILE_PATH, JSON.stringify(indexFile));
}
