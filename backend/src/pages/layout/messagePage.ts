import { html, type SafeHtml } from '@tonnebook/shared/html';
import type { PageResponse } from '../route';
import { renderLinkButton, type LinkButton, type PageTone } from './controls';
import { renderIcon, type PageIcon } from './icons';
import { renderPage, type Page } from './page';

interface Message {
  tone: PageTone;
  icon: PageIcon;
  title: string;
  message: string;
  action?: LinkButton;
}

export function renderMessageCard(
  { tone, icon, title, message, action }: Message,
  headingTag: 'h1' | 'h2',
): SafeHtml {
  return html`<section class="card stack message">
    <div class="emblem ${tone}">${renderIcon(icon)}</div>
    ${headingTag === 'h1' ? html`<h1>${title}</h1>` : html`<h2>${title}</h2>`}
    <p class="muted">${message}</p>
    ${action && renderLinkButton(action)}
  </section>`;
}

/** Renders an outcome: an icon in a circle, a title, one or two sentences and an optional link. */
export function renderMessagePage(page: Message & Pick<Page, 'tenant' | 'status'>): PageResponse {
  return renderPage({ ...page, content: renderMessageCard(page, 'h1') });
}

/** The unbranded 404 page, also used for every page of a company that is being deleted. */
export function renderNotAvailablePage(): PageResponse {
  return renderMessagePage({
    status: 404,
    tone: 'accent',
    icon: 'link',
    title: 'This page is not available',
    message: 'Check that you opened the whole link, or ask the sender for a new one.',
  });
}
