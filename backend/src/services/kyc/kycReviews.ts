import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycState } from '@tonnebook/shared/records/kyc';
import type { MemberContext } from '../context';
import { createNotification } from '../notifications/createNotification';
import type { RecordTransaction } from '../recordTransaction';

/**
 * Checks that the named submission still awaits review, notifies the customer's owner, and
 * returns the state for the caller to write.
 */
export async function startKycReview(
  transaction: RecordTransaction,
  { member, now }: MemberContext,
  { customerId, submittedAt }: ParsedInput<'approveKyc'>,
  kycStatus: 'Approved' | 'Rejected',
): Promise<{ customer: Customer; kycState: KycState }> {
  const customer = await transaction.getAccessibleRecord(member, 'customers', customerId);
  if (customer.kycStatus !== 'Submitted' || customer.kycSubmittedAt !== submittedAt) {
    throw new AppError(
      'kyc-already-reviewed',
      `Customer ${customerId} has no pending submission with submittedAt ${submittedAt}`,
    );
  }
  createNotification(transaction, {
    recipientId: customer.ownerId,
    title: `KYC ${kycStatus.toLowerCase()}`,
    body: `${member.name} ${kycStatus.toLowerCase()} the details of ${customer.company}.`,
    link: { collection: 'customers', id: customerId },
  });
  return { customer, kycState: { kycStatus, kycReviewedAt: now, kycReviewerId: member.id } };
}
