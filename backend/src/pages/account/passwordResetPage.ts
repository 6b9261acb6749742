import { passwordSchema } from '@tonnebook/shared/fieldSchemas';
import { html } from '@tonnebook/shared/html';
import type { Member } from '@tonnebook/shared/records/team';
import { consumeMemberLink, findUsableMemberLink } from '../../services/team/memberLinks';
import { replacePassword } from '../../services/team/passwords';
import { renderField } from '../layout/controls';
import { renderPage } from '../layout/page';
import { getFormText, readFormData, type PageRequest, type PageResponse } from '../route';
import { renderActionPage, renderAppButtons, renderUnusableLinkPage } from './accountPage';

const MIN_LENGTH = Number(passwordSchema.minLength);
const MAX_LENGTH = Number(passwordSchema.maxLength);
const UNUSABLE_LINK_MESSAGE =
  'It has expired, or was used or replaced. Choose “Forgot password?” in the app for a new one.';

interface FormErrors {
  password?: string;
  confirmation?: string;
}

function renderResetForm(member: Member, errors?: FormErrors): PageResponse {
  const title = 'Choose a new password';
  const fieldOptions = {
    type: 'password',
    autocomplete: 'new-password',
    minLength: MIN_LENGTH,
    maxLength: MAX_LENGTH,
  } as const;
  const content = html`<div class="stack tight">
      <h1>${title}</h1>
      <p class="muted">For ${member.email}. Saving it signs you out on every device.</p>
    </div>
    <form method="post" class="card stack">
      ${renderField({
        ...fieldOptions,
        name: 'password',
        label: 'New password',
        hint: `At least ${MIN_LENGTH} characters.`,
        errorMessage: errors?.password,
      })}
      ${renderField({
        ...fieldOptions,
        name: 'confirmation',
        label: 'Type it again',
        errorMessage: errors?.confirmation,
      })}
      <button class="button">Save password</button>
    </form>`;
  return renderPage({ title, content, status: errors ? 400 : 200 });
}

function findFormErrors(password: string, confirmation: string): FormErrors | undefined {
  if (!passwordSchema.safeParse(password).success)
    return { password: `Use ${MIN_LENGTH} to ${MAX_LENGTH} characters.` };
  return password === confirmation ? undefined : { confirmation: 'The two passwords differ.' };
}

export async function showResetForm({ params, now }: PageRequest<'token'>): Promise<PageResponse> {
  const memberLink = await findUsableMemberLink(params.token, 'passwordReset', now);
  return memberLink
    ? renderResetForm(memberLink.member)
    : renderUnusableLinkPage(UNUSABLE_LINK_MESSAGE);
}

export async function submitResetForm(request: PageRequest<'token'>): Promise<PageResponse> {
  const { params, now } = request;
  const memberLink = await findUsableMemberLink(params.token, 'passwordReset', now);
  if (!memberLink) return renderUnusableLinkPage(UNUSABLE_LINK_MESSAGE);

  const form = await readFormData(request);
  const password = getFormText(form, 'password');
  const errors = findFormErrors(password, getFormText(form, 'confirmation'));
  if (errors) return renderResetForm(memberLink.member, errors);

  if (!(await consumeMemberLink(memberLink, now)))
    return renderUnusableLinkPage(UNUSABLE_LINK_MESSAGE);
  await replacePassword(memberLink, password, now);
  return renderActionPage(
    {
      tone: 'success',
      icon: 'check',
      title: 'Password changed',
      message: 'Sign in to Tonnebook with your new password.',
    },
    renderAppButtons('sign-in'),
  );
}
