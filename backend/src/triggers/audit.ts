import { encodeDocument } from '@tonnebook/shared/documentCodec';
import type { RecordBase } from '@tonnebook/shared/records/base';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { buildAuditFields } from '../services/auditEntries';
import { buildCreationMetadata } from '../services/recordMetadata';
import { RecordReader } from '../services/recordReader';
import { decodeSnapshot, getCollection } from '../services/references';

export interface RecordWriteEvent {
  id: string;
  params: { tenantId: string };
  data?: { before: DocumentSnapshot; after: DocumentSnapshot };
}

/** An event can be retried for days, and must not re-create data that the deletion job removes. */
async function isTenantDeleted(tenantId: string): Promise<boolean> {
  const tenant = await new RecordReader(tenantId).findRecord('tenants', tenantId);
  return !tenant || (tenant.deletionDueAt !== null && tenant.deletionDueAt <= Date.now());
}

/** Writes the audit entry of a create or update. A repeated event overwrites its own entry. */
export async function handleAuditedWrite({ id, params, data }: RecordWriteEvent): Promise<void> {
  if (!data?.after.exists || (await isTenantDeleted(params.tenantId))) return;
  const after = decodeSnapshot<RecordBase>(data.after);
  const entry = {
    ...buildAuditFields({
      userId: after.updatedBy,
      entity: data.after.ref.parent.id,
      entityId: after.id,
      before: data.before.exists ? decodeSnapshot<RecordBase>(data.before) : null,
      after,
    }),
    ...buildCreationMetadata({
      tenantId: params.tenantId,
      actorId: after.updatedBy,
      now: after.updatedAt,
    }),
  };
  await getCollection(params.tenantId, 'auditEntries').doc(id).set(encodeDocument(entry));
}
