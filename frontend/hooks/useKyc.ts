import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycDocument, KycSubmission } from '@tonnebook/shared/records/kyc';
import { i18n } from '../services/i18n';
import { buildCommandWrite, type WriteRequest } from '../services/writeQueue/writeRequests';
import type { QueryState } from './data/queryState';
import { useCommandQuery } from './data/useCommandQuery';

/** KYC data stays in memory, and only while a screen shows it. */
const UNCACHED = { isPersisted: false };

export function useKycSubmission(customerId: string): QueryState<KycSubmission> {
  return useCommandQuery('getKycSubmission', { customerId }, UNCACHED);
}

export function useKycDocument(customerId: string, documentId: string): QueryState<KycDocument> {
  return useCommandQuery('getKycDocument', { customerId, documentId }, UNCACHED);
}

/** Approves the customer's current submission, or rejects it when `reason` is given. */
export function buildKycReviewWrite(customer: Customer, reason?: string): WriteRequest {
  const { id, company, kycSubmittedAt: submittedAt = 0 } = customer;
  const label = i18n.t(`portal.kyc.${reason ? 'reject' : 'approve'}.writeLabel`, { company });
  const target = { collection: 'customers', recordId: id, label } as const;
  return reason
    ? buildCommandWrite(target, 'rejectKyc', { customerId: id, submittedAt, reason })
    : buildCommandWrite(target, 'approveKyc', { customerId: id, submittedAt });
}
