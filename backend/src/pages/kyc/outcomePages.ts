import { KYC_LINK_VALIDITY_DAYS } from '@tonnebook/shared/portal/kyc';
import type { Tenant } from '@tonnebook/shared/records/team';
import { renderMessagePage } from '../layout/messagePage';
import type { PageResponse } from '../route';

export function renderUnknownLinkPage(): PageResponse {
  return renderMessagePage({
    status: 404,
    tone: 'warning',
    icon: 'link',
    title: 'This link is not valid',
    message:
      'It may have been replaced by a newer one. Open the link in the latest message that you received, or ask your supplier to send it again.',
  });
}

export function renderExpiredLinkPage(tenant: Tenant): PageResponse {
  return renderMessagePage({
    tenant,
    status: 410,
    tone: 'warning',
    icon: 'clock',
    title: 'This link has expired',
    message: `To protect your details, a link works for ${KYC_LINK_VALIDITY_DAYS} days. Ask your contact at ${tenant.name} to send you a new one.`,
  });
}

export function renderUsedLinkPage(tenant: Tenant): PageResponse {
  return renderMessagePage({
    tenant,
    status: 410,
    tone: 'accent',
    icon: 'lock',
    title: 'This link has already been used',
    message: `${tenant.name} has received the details. To change something, ask your contact there for a new link.`,
  });
}

export function renderSubmittedPage(tenant: Tenant): PageResponse {
  return renderMessagePage({
    tenant,
    tone: 'success',
    icon: 'check',
    title: 'Thank you, your details are submitted',
    message: `${tenant.name} will review them and contact you if anything is missing. You can close this page.`,
  });
}
