import type { RecordBase } from './base';

/** `createdAt` is the time of the audited write. */
export interface AuditEntry extends RecordBase {
  userId: string;
  action: 'create' | 'update' | 'delete';
  /** The collection of the audited record. */
  entity: string;
  entityId: string;
  /** The audited record's number, company, title or name at the time of the write. */
  entityLabel: string;
  /** For an update, `before` and `after` hold only the changed fields. */
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}
