import { html } from '@tonnebook/shared/html';
import type { BankDetails } from '@tonnebook/shared/records/branding';
import { i18n } from '../i18n';
import { CONTENT_WIDTH, estimateTextHeight, SECTION_GAP } from './pageMetrics';
import { joinBlocks, prependHeading, type Block } from './pagination';
import type { PdfFact, PdfParty, PdfSection } from './pdfDocument';
import { buildTableBlocks } from './tableBlocks';

export const TITLE_HEIGHT = 28;
export const ROW_GAP = 8;
export const FACT_INDENT = 12;
export const SIGNATURE_HEIGHT = 64;

const FACT_COLUMN_COUNT = 3;
const BANK_DETAIL_FIELDS = ['bankName', 'accountName', 'accountNumber', 'swiftCode'] as const;

function buildParagraphBlock(
  text: string,
  width: number,
  className: 'body' | 'strong' | 'small',
): Block {
  return {
    markup: html`<p class="${className}">${text}</p>`,
    height: estimateTextHeight(text, width, className === 'small' ? 'small' : 'body'),
  };
}

/** Lays `items` out in rows of `columnCount` equal columns, and returns one block per row. */
function buildGridBlocks<Item>(
  items: Item[],
  columnCount: number,
  buildCell: (item: Item, width: number) => Block[],
): Block[] {
  const width = Math.floor((CONTENT_WIDTH - SECTION_GAP * (columnCount - 1)) / columnCount);
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) => {
    const cells = items
      .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
      .map((item) => joinBlocks(buildCell(item, width)));
    const columns = cells.map((cell) => html`<div style="width: ${width}px">${cell.markup}</div>`);
    return {
      markup: html`<div class="columns">${columns}</div>`,
      height: Math.max(...cells.map((cell) => cell.height)) + ROW_GAP,
    };
  });
}

function buildLabelledText({ label, value }: PdfFact, width: number): Block[] {
  return [buildParagraphBlock(label, width, 'small'), buildParagraphBlock(value, width, 'strong')];
}

function buildFactCell(fact: PdfFact, width: number): Block[] {
  const { markup, height } = joinBlocks(buildLabelledText(fact, width - FACT_INDENT));
  return [{ markup: html`<div class="fact">${markup}</div>`, height }];
}

function buildPartyCell({ label, name, details }: PdfParty, width: number): Block[] {
  return [
    ...buildLabelledText({ label, value: name }, width),
    ...details.filter(Boolean).map((detail) => buildParagraphBlock(detail, width, 'body')),
  ];
}

function buildSignatureCell({ label, name }: Omit<PdfParty, 'details'>, width: number): Block[] {
  return [
    { markup: html`<div class="signature"></div>`, height: SIGNATURE_HEIGHT + ROW_GAP },
    ...buildLabelledText({ label, value: name }, width),
  ];
}

function buildFactBlocks(facts: PdfFact[], columnCount: number): Block[] {
  return buildGridBlocks(
    facts.filter((fact) => fact.value !== ''),
    columnCount,
    buildFactCell,
  );
}

function buildTextBlocks(text: string): Block[] {
  const paragraphs = text.split('\n').filter((paragraph) => paragraph.trim() !== '');
  return paragraphs.map((paragraph) => buildParagraphBlock(paragraph, CONTENT_WIDTH, 'body'));
}

/** Adds the gap above a section, and its title. A section without content stays empty. */
function addSectionHeading(blocks: Block[], title?: string): Block[] {
  if (blocks.length === 0) return [];
  const heading = {
    markup: html`<div class="section-start">${title && html`<h2>${title}</h2>`}</div>`,
    height: SECTION_GAP + (title ? TITLE_HEIGHT : 0),
  };
  return prependHeading(heading, blocks);
}

export function buildSectionBlocks(section: PdfSection, bankDetails: BankDetails | null): Block[] {
  switch (section.type) {
    case 'table':
      return addSectionHeading(buildTableBlocks(section), section.title);
    case 'parties':
      return addSectionHeading(buildGridBlocks(section.parties, 2, buildPartyCell));
    case 'facts':
      return addSectionHeading(buildFactBlocks(section.facts, FACT_COLUMN_COUNT), section.title);
    case 'text':
      return addSectionHeading(buildTextBlocks(section.text), section.title);
    case 'signatures':
      return addSectionHeading(buildGridBlocks(section.signatories, 2, buildSignatureCell));
    case 'bankDetails': {
      const facts = BANK_DETAIL_FIELDS.map((field) => ({
        label: i18n.t(`files.pdf.${field}`),
        value: bankDetails?.[field] ?? '',
      }));
      return addSectionHeading(buildFactBlocks(facts, 2), i18n.t('files.pdf.bankDetails'));
    }
  }
}
