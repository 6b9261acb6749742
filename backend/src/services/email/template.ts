/** Mail clients ignore most of CSS, so the layout is tables with inline styles. */
import { getInitials } from '@tonnebook/shared/format';
import { html, type SafeHtml } from '@tonnebook/shared/html';
import type { Tenant } from '@tonnebook/shared/records/team';
import { getPublicMediaUrl } from '../media/mediaUrls';
import type { EmailContext, EmailMessage, RenderedEmail } from './message';

/** A longer code does not fit a narrow phone in large type. */
const MAX_LARGE_CODE_LENGTH = 8;
const FONT_STYLE = 'font-family: -apple-system, Segoe UI, Roboto, Helvetica, Arial, sans-serif';
const SMALL_TEXT_STYLE = 'font-size: 13px; line-height: 19px; color: #475569';

function listFooterLines({ name, branding }: Tenant): string[] {
  return [
    branding.legalName || name,
    branding.address.replaceAll('\n', ', '),
    branding.taxId && `Tax ID ${branding.taxId}`,
  ].filter(Boolean);
}

function renderText(tenant: Tenant, { paragraphs, code, button }: EmailMessage): string {
  const signature = ['-- ', ...listFooterLines(tenant)].join('\n');
  return [...paragraphs, code, button && `${button.label}: ${button.url}`, signature]
    .filter(Boolean)
    .join('\n\n');
}

function renderLogo({ name, logoUrl, branding, deletionDueAt }: Tenant): SafeHtml {
  // The media route serves nothing for a company that is being deleted.
  if (logoUrl && deletionDueAt === null) {
    return html`<img
      src="${getPublicMediaUrl(logoUrl)}"
      alt=""
      height="44"
      style="display: block; max-width: 160px; object-fit: contain"
    />`;
  }
  return html`<div
    style="width: 44px; line-height: 44px; border-radius: 10px; background: ${branding.accentColor}; color: #ffffff; font-weight: 700; text-align: center"
  >
    ${getInitials(name)}
  </div>`;
}

function renderParagraph(paragraph: string): SafeHtml {
  const lines = paragraph.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
  return html`<p dir="auto" style="margin: 16px 0 0">${lines}</p>`;
}

function renderCode(code: string): SafeHtml {
  const sizeStyle =
    code.length > MAX_LARGE_CODE_LENGTH
      ? 'font-size: 18px'
      : 'font-size: 32px; letter-spacing: 8px';
  return html`<p
    style="margin: 24px 0 0; padding: 20px 0; border-radius: 12px; background: #f1f5f9; ${sizeStyle}; font-weight: 700; text-align: center"
  >
    ${code}
  </p>`;
}

function renderButton(label: string, url: string, accentColor: string): SafeHtml {
  return html`<table role="presentation" cellpadding="0" cellspacing="0" style="margin-top: 24px">
      <tr>
        <td style="border-radius: 12px; background: ${accentColor}">
          <a
            href="${url}"
            style="display: block; padding: 13px 24px; color: #ffffff; font-weight: 700; text-decoration: none"
            >${label}</a
          >
        </td>
      </tr>
    </table>
    <p style="margin: 16px 0 0; ${SMALL_TEXT_STYLE}">
      If the button does not work, copy this address into your browser:<br />
      <span style="word-break: break-all">${url}</span>
    </p>`;
}

function renderHtml(tenant: Tenant, { subject, paragraphs, code, button }: EmailMessage): SafeHtml {
  const { accentColor } = tenant.branding;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light" />
        <title>${subject}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: #f1f5f9">
        <table
          role="presentation"
          align="center"
          width="100%"
          cellpadding="0"
          cellspacing="0"
          style="max-width: 560px; font-size: 16px; line-height: 24px; color: #0f172a; word-break: break-word; ${FONT_STYLE}"
        >
          <tr>
            <td
              style="padding: 20px 24px; border-bottom: 3px solid ${accentColor}; border-radius: 16px 16px 0 0; background: #ffffff"
            >
              <table role="presentation" cellpadding="0" cellspacing="0">
                <tr>
                  <td>${renderLogo(tenant)}</td>
                  <td dir="auto" style="padding-left: 12px; font-size: 18px; font-weight: 700">
                    ${tenant.name}
                  </td>
                </tr>
              </table>
            </td>
          </tr>
          <tr>
            <td style="padding: 8px 24px 28px; border-radius: 0 0 16px 16px; background: #ffffff">
              ${paragraphs.map(renderParagraph)} ${code && renderCode(code)}
              ${button && renderButton(button.label, button.url, accentColor)}
            </td>
          </tr>
          <tr>
            <td style="padding: 16px 24px; text-align: center; ${SMALL_TEXT_STYLE}">
              ${listFooterLines(tenant).map((line) => html`<div dir="auto">${line}</div>`)}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
}

export function renderEmail(
  { tenant, member }: EmailContext,
  message: EmailMessage,
): RenderedEmail {
  return {
    fromName: tenant.name,
    replyTo: { name: member.name, address: member.email },
    to: message.to,
    subject: message.subject,
    text: renderText(tenant, message),
    html: renderHtml(tenant, message).markup,
    attachments: message.attachments ?? [],
  };
}
