import { DAY_MS } from '@tonnebook/shared/dates';
import { KYC_LINK_VALIDITY_DAYS } from '@tonnebook/shared/portal/kyc';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { KycState } from '@tonnebook/shared/records/kyc';
import type { Tenant } from '@tonnebook/shared/records/team';
import type { MemberContext } from '../context';
import type { EmailMessage } from '../email/message';
import { queueEmail } from '../email/sendEmail';
import { storeLinkToken } from '../linkTokens';
import type { RecordTransaction } from '../recordTransaction';
import { PUBLIC_BASE_URL } from '../settings';
import { EMPTY_KYC_DRAFT, getKycCase, saveKycCase } from './kycCases';
import { removeUnusedKycDocuments } from './kycDocuments';

interface NewKycLink {
  customer: Customer;
  token: string;
  /** True opens the form with the last submission, which the link's holder can then read. */
  isPrefilled: boolean;
}

export function buildKycUrl(token: string): string {
  return `${PUBLIC_BASE_URL.value()}/kyc/${token}`;
}

/** The email asks for corrections while the customer has a `kycRejectionReason`. */
function buildKycEmail(tenant: Tenant, customer: Customer, token: string): EmailMessage {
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

/** Replaces the customer's link and its draft, writes `kycState`, and emails the link if it can. */
export async function issueKycLink(
  transaction: RecordTransaction,
  context: MemberContext,
  { customer, token, isPrefilled }: NewKycLink,
  kycState: KycState,
): Promise<void> {
  const expiresAt = context.now + KYC_LINK_VALIDITY_DAYS * DAY_MS;
  await storeLinkToken(transaction, token, { purpose: 'kyc', subjectId: customer.id, expiresAt });
  transaction.updateRecord('customers', customer.id, { ...kycState, kycLinkExpiresAt: expiresAt });

  const { submission } = await getKycCase(transaction, customer.id);
  const draft = isPrefilled && submission ? submission : EMPTY_KYC_DRAFT;
  saveKycCase(transaction, customer.id, { draft, submission });
  transaction.deferSideEffect(() => removeUnusedKycDocuments(context.tenantId, customer.id));

  if (!customer.email) return;
  const message = buildKycEmail(context.tenant, { ...customer, ...kycState }, token);
  await queueEmail(transaction, context, message);
}
