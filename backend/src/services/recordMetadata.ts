import { AppError } from '@tonnebook/shared/errors';
import type { RecordBase } from '@tonnebook/shared/records/base';
import type { WriteContext } from './context';

export function buildCreationMetadata({
  tenantId,
  actorId,
  now,
}: WriteContext): Omit<RecordBase, 'id'> {
  return { tenantId, createdAt: now, updatedAt: now, updatedBy: actorId, version: 1 };
}

/** Rejects an edit that started from an earlier version of `record`. */
export function assertCurrentVersion(record: RecordBase, expectedVersion: number): void {
  if (record.version !== expectedVersion) {
    throw new AppError(
      'stale-version',
      `Record ${record.id} is at version ${record.version}, expected ${expectedVersion}`,
    );
  }
}
