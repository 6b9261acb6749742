import { html, type SafeHtml } from '@tonnebook/shared/html';
import type { Tenant } from '@tonnebook/shared/records/team';
import { renderLinkButton } from '../layout/controls';
import { renderMessageCard, renderMessagePage } from '../layout/messagePage';
import { renderPage } from '../layout/page';
import type { PageResponse } from '../route';
import { buildAppButtons } from './appLinks';

type Message = Parameters<typeof renderMessageCard>[0];

export function renderAppButtons(path: string): SafeHtml {
  return html`<div class="stack tight">${buildAppButtons(path).map(renderLinkButton)}</div>`;
}

/** Renders `message` in a card, with `actions` below it. */
export function renderActionPage(
  message: Message,
  actions: SafeHtml,
  tenant?: Tenant,
): PageResponse {
  const content = html`${renderMessageCard(message, 'h1')}${actions}`;
  return renderPage({ tenant, title: message.title, content });
}

export function renderUnusableLinkPage(message: string): PageResponse {
  return renderMessagePage({
    status: 410,
    tone: 'warning',
    icon: 'clock',
    title: 'This link no longer works',
    message,
  });
}
