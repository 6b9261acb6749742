import type { CommissionPolicy } from '@tonnebook/shared/records/commission';
import type { IsoDate } from '@tonnebook/shared/values';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { RecordReader } from '../recordReader';
import { RecordTransaction } from '../recordTransaction';
import { decodeSnapshot, getPrivateCollection } from '../references';

/**
 * A date on which a trader's policy was added, edited or removed since the last lock. The policies
 * themselves cannot tell this, because a removed or redated policy leaves no trace of its date.
 */
interface PolicyChange {
  traderId: string;
  effectiveFrom: IsoDate;
}

function getChangeCollection(tenantId: string): CollectionReference {
  return getPrivateCollection(tenantId, 'policyChanges');
}

function getChangeReference(tenantId: string, change: PolicyChange): DocumentReference {
  return getChangeCollection(tenantId).doc(`${change.effectiveFrom}_${change.traderId}`);
}

export function recordPolicyChange(
  transaction: RecordTransaction,
  { traderId, effectiveFrom }: PolicyChange,
): void {
  const change = { traderId, effectiveFrom };
  transaction.deferWrite((firestoreTransaction) =>
    firestoreTransaction.set(getChangeReference(transaction.tenantId, change), change),
  );
}

export async function listPolicyChanges(
  records: RecordReader,
  traderId?: string,
): Promise<PolicyChange[]> {
  const collection = getChangeCollection(records.tenantId);
  const query = traderId ? collection.where('traderId', '==', traderId) : collection;
  const snapshot = await (records instanceof RecordTransaction
    ? records.firestoreTransaction.get(query)
    : query.get());
  return snapshot.docs.map((document) => decodeSnapshot<PolicyChange>(document));
}

export async function clearPolicyChanges(transaction: RecordTransaction): Promise<void> {
  for (const change of await listPolicyChanges(transaction)) {
    transaction.deferWrite((firestoreTransaction) =>
      firestoreTransaction.delete(getChangeReference(transaction.tenantId, change)),
    );
  }
}

export function listPolicies(
  records: RecordReader,
  traderId?: string,
): Promise<CommissionPolicy[]> {
  return records.listRecords({
    collection: 'commissionPolicies',
    filters: [['traderId', '==', traderId]],
  });
}
