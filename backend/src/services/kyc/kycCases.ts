import type { KycSubmission } from '@tonnebook/shared/records/kyc';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { revokeLinkTokens } from '../linkTokens';
import type { RecordTransaction } from '../recordTransaction';
import { getPrivateCollection } from '../references';

/** A customer's KYC data. No client can read it, and the audit trigger does not copy it. */
export interface KycCase {
  /** What has been typed and uploaded through the current link. */
  draft: KycSubmission;
  submission: KycSubmission | null;
}

export const EMPTY_KYC_DRAFT: KycSubmission = {
  details: { registrationNumber: '', taxId: '', address: '', bankName: '' },
  documents: [],
};

function getCaseReference(tenantId: string, customerId: string): DocumentReference {
  return getPrivateCollection(tenantId, 'kycCases').doc(customerId);
}

function decodeCase(snapshot: DocumentSnapshot): KycCase {
  return { draft: EMPTY_KYC_DRAFT, submission: null, ...snapshot.data() };
}

/** Reads outside a transaction. */
export async function readKycCase(tenantId: string, customerId: string): Promise<KycCase> {
  return decodeCase(await getCaseReference(tenantId, customerId).get());
}

export async function getKycCase(
  transaction: RecordTransaction,
  customerId: string,
): Promise<KycCase> {
  const reference = getCaseReference(transaction.tenantId, customerId);
  return decodeCase(await transaction.firestoreTransaction.get(reference));
}

export function saveKycCase(
  transaction: RecordTransaction,
  customerId: string,
  kycCase: KycCase,
): void {
  const reference = getCaseReference(transaction.tenantId, customerId);
  transaction.deferWrite((firestoreTransaction) => firestoreTransaction.set(reference, kycCase));
}

/** Deletes the data and revokes the link. Call `removeUnusedKycDocuments` after the commit. */
export async function deleteKycCase(
  transaction: RecordTransaction,
  customerId: string,
): Promise<void> {
  await revokeLinkTokens(transaction, 'kyc', customerId);
  const reference = getCaseReference(transaction.tenantId, customerId);
  transaction.deferWrite((firestoreTransaction) => firestoreTransaction.delete(reference));
}
