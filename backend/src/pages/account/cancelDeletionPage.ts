import { html } from '@tonnebook/shared/html';
import { formatDeletionDate } from '../../services/team/accountEmails';
import {
  consumeMemberLink,
  findUsableMemberLink,
  type MemberLink,
} from '../../services/team/memberLinks';
import type { PageRequest, PageResponse } from '../route';
import { renderActionPage, renderAppButtons, renderUnusableLinkPage } from './accountPage';

const UNUSABLE_LINK_MESSAGE =
  'The deletion was already cancelled or carried out, or a newer email replaced this link.';

/** A link expires when its deletion is due, so that instant identifies the request it cancels. */
async function findCancellationLink({
  params,
  now,
}: PageRequest<'token'>): Promise<MemberLink | undefined> {
  const memberLink = await findUsableMemberLink(params.token, 'cancelDeletion', now);
  return memberLink?.tenant.deletionDueAt === memberLink?.link.expiresAt ? memberLink : undefined;
}

/** Mail scanners open links, so a GET only asks. */
export async function showCancellationForm(request: PageRequest<'token'>): Promise<PageResponse> {
  const memberLink = await findCancellationLink(request);
  if (!memberLink) return renderUnusableLinkPage(UNUSABLE_LINK_MESSAGE);
  const { tenant, link } = memberLink;
  return renderActionPage(
    {
      tone: 'warning',
      icon: 'clock',
      title: `Keep ${tenant.name}?`,
      message: `Its records, files and accounts will be deleted for good on ${formatDeletionDate(tenant, link.expiresAt)}, unless you cancel.`,
    },
    html`<form method="post" class="stack">
      <button class="button">Cancel the deletion</button>
    </form>`,
  );
}

export async function submitCancellation(request: PageRequest<'token'>): Promise<PageResponse> {
  const memberLink = await findCancellationLink(request);
  const isCancelled =
    memberLink &&
    (await consumeMemberLink(memberLink, request.now, (transaction) =>
      transaction.updateRecord('tenants', transaction.tenantId, { deletionDueAt: null }),
    ));
  if (!isCancelled) return renderUnusableLinkPage(UNUSABLE_LINK_MESSAGE);
  return renderActionPage(
    {
      tone: 'success',
      icon: 'check',
      title: 'Deletion cancelled',
      message: `${memberLink.tenant.name} keeps all its data. Everyone can sign in again, and your public pages are back.`,
    },
    renderAppButtons('sign-in'),
  );
}
