import { MINUTE_MS } from '@tonnebook/shared/dates';
import type { Tenant } from '@tonnebook/shared/records/team';
import type { Instant } from '@tonnebook/shared/values';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { auth, firestore } from '../services/firebase';
import { memberships } from '../services/members';
import { processDocuments } from './dueDocuments';

/** Lets a cancellation or an audit event that started before `deletionDueAt` finish first. */
const START_DELAY_MS = 10 * MINUTE_MS;
const CONCURRENT_COMPANY_COUNT = 1;
const PAGE_SIZE = 400;

async function deleteAuthAccounts(userIds: string[]): Promise<void> {
  const { failureCount } = await auth.deleteUsers(userIds);
  if (failureCount > 0)
    throw new Error(`deleteUsers failed for ${failureCount} of ${userIds.length} accounts`);
}

async function deleteLookupEntries(
  collection: CollectionReference,
  tenantId: string,
): Promise<void> {
  const query = collection.where('tenantId', '==', tenantId).select().limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    if (collection.id === memberships.id) await deleteAuthAccounts(page.docs.map(({ id }) => id));
    const batch = firestore.batch();
    for (const { ref } of page.docs) batch.delete(ref);
    await batch.commit();
  }
}

/** Repeats until nothing is left, because another job can write to a collection already deleted. */
async function deleteSubcollections(reference: DocumentReference): Promise<void> {
  const collections = await reference.listCollections();
  if (collections.length === 0) return;
  for (const collection of collections) await firestore.recursiveDelete(collection);
  await deleteSubcollections(reference);
}

/** The tenant document is deleted last, so the next run resumes a deletion that stopped halfway. */
async function deleteCompany(tenantReference: DocumentReference): Promise<void> {
  for (const collection of await firestore.listCollections()) {
    if (collection.id !== tenantReference.parent.id)
      await deleteLookupEntries(collection, tenantReference.id);
  }
  await deleteSubcollections(tenantReference);
  await tenantReference.delete();
}

/**
 * Deletes each company whose cancellation period has ended: its Auth accounts, everything under
 * its tenant document, and every top-level document whose `tenantId` field names it.
 */
export function deleteDueCompanies(now: Instant): Promise<void> {
  const tenants = firestore.collection('tenants');
  return processDocuments<Tenant>(
    tenants.where('deletionDueAt', '<=', new Date(now - START_DELAY_MS)).orderBy('deletionDueAt'),
    CONCURRENT_COMPANY_COUNT,
    ({ id }) => deleteCompany(tenants.doc(id)),
  );
}
