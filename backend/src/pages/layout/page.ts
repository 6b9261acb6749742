import { createHash } from 'node:crypto';
import { getInitials } from '@tonnebook/shared/format';
import { html, SafeHtml } from '@tonnebook/shared/html';
import { DEFAULT_BRANDING } from '@tonnebook/shared/records/branding';
import type { Tenant } from '@tonnebook/shared/records/team';
import { getPublicMediaUrl } from '../../services/media/mediaUrls';
import type { PageResponse } from '../route';
import { renderIcon } from './icons';
import { buildBaseStyles } from './styles';

const PRODUCT_NAME = 'Tonnebook';

export interface Page {
  /** The company whose branding the page carries. Without one, it carries Tonnebook's. */
  tenant?: Tenant;
  /** The default is 200. */
  status?: number;
  title: string;
  /** Children of `<main>`, a vertical stack. The policy blocks `style` attributes: use classes. */
  content: SafeHtml;
  /** Link preview tags. A page without them asks search engines not to index it. */
  previewTags?: SafeHtml;
  /** Where the company's name in the header leads. */
  homeUrl?: string;
  isWide?: boolean;
  /** Constant CSS, added to the base style sheet. */
  styles?: string;
  /** Constant JavaScript. The page must work without it. */
  script?: string;
}

function buildHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function buildContentSecurityPolicy(styles: string, script: string | undefined): string {
  return [
    "default-src 'none'",
    "img-src 'self'",
    `style-src ${buildHashSource(styles)}`,
    ...(script ? [`script-src ${buildHashSource(script)}`, "connect-src 'self'"] : []),
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function renderBrand({ tenant, homeUrl }: Page): SafeHtml {
  const monogram = tenant ? getInitials(tenant.name) : renderIcon('ingots');
  const logo = tenant?.logoUrl
    ? html`<img src="${getPublicMediaUrl(tenant.logoUrl)}" alt="" />`
    : html`<span class="monogram" aria-hidden="true">${monogram}</span>`;
  const brand = html`${logo}<span dir="auto">${tenant?.name ?? PRODUCT_NAME}</span>`;
  return homeUrl
    ? html`<a class="brand" href="${homeUrl}">${brand}</a>`
    : html`<div class="brand">${brand}</div>`;
}

function renderFooter({ name, branding }: Tenant): SafeHtml {
  return html`<footer>
    <p dir="auto"><b>${branding.legalName || name}</b></p>
    <p class="multiline" dir="auto">${branding.address}</p>
  </footer>`;
}

/** Renders a branded HTML page, in light and dark, with a policy that allows no third party. */
export function renderPage(page: Page): PageResponse {
  const { tenant, script } = page;
  const { accentColor } = tenant?.branding ?? DEFAULT_BRANDING;
  const styles = buildBaseStyles(accentColor) + (page.styles ?? '');
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${page.title} · ${tenant?.name ?? PRODUCT_NAME}</title>
        ${page.previewTags ?? html`<meta name="robots" content="noindex" />`}
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${new SafeHtml(`<style>${styles}</style>`)}
      </head>
      <body class="${page.isWide && 'wide'}">
        <header>${renderBrand(page)}</header>
        <main class="stack">${page.content}</main>
        ${tenant && renderFooter(tenant)} ${script && new SafeHtml(`<script>${script}</script>`)}
      </body>
    </html>`;
  return {
    status: page.status ?? 200,
    headers: {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy': buildContentSecurityPolicy(styles, script),
    },
    body: document.markup,
  };
}
