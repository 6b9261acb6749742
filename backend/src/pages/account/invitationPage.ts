import { AppError } from '@tonnebook/shared/errors';
import { html } from '@tonnebook/shared/html';
import { loadInvitationPreview } from '../../services/team/invitations';
import type { PageRequest, PageResponse } from '../route';
import { renderActionPage, renderAppButtons, renderUnusableLinkPage } from './accountPage';

export async function showInvitation({
  params: { code },
  now,
}: PageRequest<'code'>): Promise<PageResponse> {
  try {
    const { preview, tenant } = await loadInvitationPreview(code, now);
    return renderActionPage(
      {
        tone: 'accent',
        icon: 'mail',
        title: `Join ${preview.companyName}`,
        message: `${preview.inviterName} invited ${preview.email} to Tonnebook, with the ${preview.role} role.`,
      },
      html`${renderAppButtons(`join?code=${code}`)}
        <section class="card stack tight">
          <p class="muted small">Or choose “Join with an invitation” in the app, and enter:</p>
          <h2>${code}</h2>
          <p class="muted small">If another account is signed in there, sign out first.</p>
        </section>`,
      tenant,
    );
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return renderUnusableLinkPage(
      'The invitation has expired, or was used, revoked or replaced. Ask your Admin to send it again.',
    );
  }
}
