import { getInitials } from '@tonnebook/shared/format';
import { html } from '@tonnebook/shared/html';
import { buildFileName, type PdfSource } from '../files';
import { i18n } from '../i18n';
import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  estimateTextHeight,
  PREVIEW_WIDTH,
  SECTION_GAP,
} from './pageMetrics';
import { paginateBlocks, type Block } from './pagination';
import { getLegalName } from './parties';
import type { Letterhead, PdfDocument } from './pdfDocument';
import { buildSectionBlocks } from './sectionBlocks';
import { LOGO_SIZE, STYLESHEET, TITLE_WIDTH } from './stylesheet';

const COMPANY_WIDTH = CONTENT_WIDTH - LOGO_SIZE.width - TITLE_WIDTH - 32;
/** Two lines of the title, and the status label. */
const MAX_TITLE_HEIGHT = 80;
const FOOTER_TEXT_WIDTH = CONTENT_WIDTH - TITLE_WIDTH - SECTION_GAP;

function buildLetterheadBlock(
  { title, reference, statusLabel }: PdfDocument,
  { tenant, logoDataUri }: Letterhead,
): Block {
  const { address, taxId } = tenant.branding;
  const legalName = getLegalName(tenant);
  const details = [address, taxId && i18n.t('files.pdf.taxId', { taxId })]
    .filter(Boolean)
    .join('\n');
  const companyHeight =
    estimateTextHeight(legalName, COMPANY_WIDTH, 'large') +
    estimateTextHeight(details, COMPANY_WIDTH, 'small');
  const titleHeight = MAX_TITLE_HEIGHT + estimateTextHeight(reference, TITLE_WIDTH, 'body');
  const logo = logoDataUri
    ? html`<img src="${logoDataUri}" alt="" />`
    : html`<div class="monogram">${getInitials(tenant.name)}</div>`;
  return {
    height: Math.max(companyHeight, titleHeight) + SECTION_GAP,
    markup: html`<header>
      ${logo}
      <div class="flexible">
        <p class="large">${legalName}</p>
        <p class="small">${details}</p>
      </div>
      <div class="title numeric">
        <h1>${title}</h1>
        <p class="strong">${reference}</p>
        <p class="status">${statusLabel}</p>
      </div>
    </header>`,
  };
}

/** Lays `document` out on branded, numbered A4 pages. */
export function renderPdf(document: PdfDocument, letterhead: Letterhead): PdfSource {
  const { branding, bankDetails } = letterhead.tenant;
  const documentName = `${document.title} ${document.reference}`;
  const sectionBlocks = document.sections.flatMap((section) =>
    section ? buildSectionBlocks(section, bankDetails) : [],
  );
  const footerTextHeight = Math.max(
    estimateTextHeight(branding.documentFooter, FOOTER_TEXT_WIDTH, 'small'),
    estimateTextHeight(`${document.reference}\n`, TITLE_WIDTH, 'small'),
  );
  const pages = paginateBlocks(
    [buildLetterheadBlock(document, letterhead), ...sectionBlocks],
    CONTENT_HEIGHT - footerTextHeight,
  );
  const pageElements = pages.map((content, index) => {
    const pageLabel = i18n.t('files.pdf.pageNumber', {
      pageNumber: index + 1,
      pageCount: pages.length,
    });
    return html`<section class="page">
      ${content}
      <footer>
        <p class="small flexible">${branding.documentFooter}</p>
        <div class="title numeric">
          <p class="small">${document.reference}</p>
          <p class="small">${pageLabel}</p>
        </div>
      </footer>
    </section>`;
  });
  const { markup } = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PREVIEW_WIDTH}" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${documentName}</title>
        ${STYLESHEET}
      </head>
      <body style="--accent: ${branding.accentColor}">
        ${pageElements}
      </body>
    </html>`;
  return { fileName: buildFileName(documentName, 'pdf'), html: markup };
}
