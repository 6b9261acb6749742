import { DAY_MS } from '@tonnebook/shared/dates';
import { KYC_LINK_VALIDITY_DAYS } from '@tonnebook/shared/portal/kyc';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycState } from '@tonnebook/shared/records/kyc';
import type { Tenant } from '@tonnebook/shared/records/team';
import type { EmailMessage } from '../email/message';
import { storeLinkToken } from '../linkTokens';
import type { RecordTransaction } from '../recordTransaction';
import { PUBLIC_BASE_URL } from '../settings';
import { EMPTY_KYC_DRAFT, getKycCase, saveKycCase } from './kycCases';

interface NewKycLink {
  customerId: string;
  token: string;
  /** True opens the form with the last submission, which the link's holder can then read. */
  isPrefilled: boolean;
}

export function buildKycUrl(token: string): string {
  return `${PUBLIC_BASE_URL.value()}/kyc/${token}`;
}

/** Replaces the customer's link and its draft, and writes `kycState` to the customer. */
export async function issueKycLink(
  transaction: RecordTransaction,
  { customerId, token, isPrefilled }: NewKycLink,
  kycState: KycState,
): Promise<void> {
  const expiresAt = transaction.context.now + KYC_LINK_VALIDITY_DAYS * DAY_MS;
  await storeLinkToken(transaction, token, { purpose: 'kyc', subjectId: customerId, expiresAt });
  const { submission } = await getKycCase(transaction, customerId);
  const draft = isPrefilled && submission ? submission : EMPTY_KYC_DRAFT;
  saveKycCase(transaction, customerId, { draft, submission });
  transaction.updateRecord('customers', customerId, { ...kycState, kycLinkExpiresAt: expiresAt });
}

/** The email asks for corrections while the customer has a `kycRejectionReason`. */
export function buildKycEmail(tenant: Tenant, customer: Customer, token: string): EmailMessage {
  const { company, kycRejectionReason } = customer;
  const request = kycRejectionReason
    ? [`We could not approve the details of ${company} yet:`, kycRejectionReason]
    : [
        `Before we trade, ${tenant.name} needs to verify ${company}. It takes about five minutes, and you do not need an account.`,
        'Please have your registration number, tax ID, address, bank name and company documents ready.',
      ];
  return {
    to: customer.email,
    subject: kycRejectionReason
      ? `Please correct your company details for ${tenant.name}`
      : `Verify your company with ${tenant.name}`,
    paragraphs: [
      `Hello ${customer.contactName || company},`,
      ...request,
      `This link is only for you and works for ${KYC_LINK_VALIDITY_DAYS} days.`,
    ],
    button: {
      label: kycRejectionReason ? 'Correct your details' : 'Verify your company',
      url: buildKycUrl(token),
    },
    related: { collection: 'customers', id: customer.id },
    containsSecret: true,
  };
}
