import { PORTAL_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { Tenant } from '@tonnebook/shared/records/team';
import { getKycCase, type KycCase } from '../../services/kyc/kycCases';
import { findLinkToken, type LinkToken } from '../../services/linkTokens';
import { runRecordTransaction, type RecordTransaction } from '../../services/recordTransaction';
import { renderNotAvailablePage } from '../layout/messagePage';
import type { PageRequest, PageResponse } from '../route';
import { renderExpiredLinkPage, renderUnknownLinkPage, renderUsedLinkPage } from './outcomePages';

/** What a valid KYC link gives access to. */
export interface KycSession {
  token: string;
  link: LinkToken;
  tenant: Tenant;
  customer: Customer;
  kycCase: KycCase;
}

/** Runs `callback` in a transaction if the link is valid. Otherwise returns the page that says why not. */
export async function runInKycSession<Result>(
  { params: { token }, now }: PageRequest<'token'>,
  callback: (session: KycSession, transaction: RecordTransaction) => Result | Promise<Result>,
  renderUsedLink: (tenant: Tenant) => PageResponse = renderUsedLinkPage,
): Promise<Result | PageResponse> {
  const tenantId = (await findLinkToken(token, 'kyc'))?.tenantId;
  if (!tenantId) return renderUnknownLinkPage();

  return runRecordTransaction({ tenantId, actorId: PORTAL_ACTOR_ID, now }, async (transaction) => {
    const link = await findLinkToken(token, 'kyc', transaction);
    const tenant = await transaction.getRecord('tenants', tenantId);
    const customer = link && (await transaction.findRecord('customers', link.subjectId));
    if (tenant.deletionDueAt !== null) return renderNotAvailablePage();
    if (!customer) return renderUnknownLinkPage();
    if (link.usedAt !== null) return renderUsedLink(tenant);
    if (link.expiresAt <= now) return renderExpiredLinkPage(tenant);
    const kycCase = await getKycCase(transaction, customer.id);
    return callback({ token, link, tenant, customer, kycCase }, transaction);
  });
}
