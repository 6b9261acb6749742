/** The seed runs without triggers, so these functions call the audit trigger's handler. */
import { randomUUID } from 'node:crypto';
import type { CollectionName } from '@tonnebook/shared/collections';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { getCollection } from '../../backend/src/services/references';
import { handleAuditedWrite } from '../../backend/src/triggers/audit';
import { callCommand } from '../fixtures/commands';
import { getInstantDaysAgo, type DemoCompany } from './demoCompany';

const AUDITED_DAY_COUNT = 14;
const CREATED_COLLECTIONS: CollectionName[] = ['leads', 'tasks', 'quotations', 'payments'];

function auditWrite(before: DocumentSnapshot, after: DocumentSnapshot): Promise<void> {
  const params = { tenantId: after.get('tenantId') };
  return handleAuditedWrite({ id: randomUUID(), params, data: { before, after } });
}

async function auditRecentCreations(tenantId: string, name: CollectionName): Promise<void> {
  const collection = getCollection(tenantId, name);
  const missingSnapshot = await collection.doc().get();
  const startDate = new Date(getInstantDaysAgo(AUDITED_DAY_COUNT));
  const { docs } = await collection.where('createdAt', '>=', startDate).get();
  const uneditedSnapshots = docs.filter((snapshot) => snapshot.get('version') === 1);
  await Promise.all(uneditedSnapshots.map((snapshot) => auditWrite(missingSnapshot, snapshot)));
}

async function auditLeadEdit({ manager }: DemoCompany): Promise<void> {
  const leads = getCollection(manager.tenantId, 'leads');
  const [before] = (await leads.orderBy('createdAt', 'desc').limit(1).get()).docs;
  if (!before) throw new Error(`Tenant ${manager.tenantId} has no lead to edit`);
  await callCommand(manager, 'updateLead', {
    leadId: before.id,
    version: before.get('version'),
    changes: { notes: 'Wants photos of the material before each loading.' },
  });
  await auditWrite(before, await before.ref.get());
}

export async function seedAuditLog(company: DemoCompany): Promise<void> {
  for (const name of CREATED_COLLECTIONS) await auditRecentCreations(company.admin.tenantId, name);
  await auditLeadEdit(company);
}
