import { html } from '@tonnebook/shared/html';
import type { Tenant } from '@tonnebook/shared/records/team';
import type { EmailMessage } from './message';

export function renderEmailText({ paragraphs, code, button }: EmailMessage): string {
  return [...paragraphs, code, button && `${button.label}: ${button.url}`]
    .filter(Boolean)
    .join('\n\n');
}

export function renderEmailHtml(
  tenant: Tenant,
  { paragraphs, code, button }: EmailMessage,
): string {
  return html`<div style="font-family: sans-serif; max-width: 560px; margin: auto">
    <h2 style="color: ${tenant.branding.accentColor}">${tenant.name}</h2>
    ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
    ${code && html`<p style="font-size: 32px; letter-spacing: 6px">${code}</p>`}
    ${button && html`<p><a href="${button.url}">${button.label}</a></p>`}
  </div>`.markup;
}
