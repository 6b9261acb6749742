import { html } from '@tonnebook/shared/html';
import { DEFAULT_BRANDING } from '@tonnebook/shared/records/branding';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildFileName } from '../../services/files';
import { formatPaymentTerms } from '../../services/paymentTerms';
import { paginateBlocks } from '../../services/pdf/pagination';
import { renderPdf } from '../../services/pdf/renderPdf';

function renderSections(sections, tenantOverrides = {}) {
  const tenant = {
    name: 'Gulf Metals FZE',
    branding: DEFAULT_BRANDING,
    bankDetails: null,
    ...tenantOverrides,
  };
  return renderPdf(
    { title: 'Invoice', reference: 'INV-1', sections },
    { tenant, logoDataUri: null },
  ).html;
}

describe('renderPdf', () => {
  it('prints a monogram when the company has no logo', () => {
    expect(renderSections([])).toContain('>GM<');
  });

  it('prints bank details only once they are set', () => {
    const bankDetails = {
      bankName: 'Creek Bank',
      accountName: 'Gulf Metals',
      accountNumber: 'AE07',
      swiftCode: '',
    };

    expect(renderSections([{ type: 'bankDetails' }])).not.toContain('Bank details');
    expect(renderSections([{ type: 'bankDetails' }], { bankDetails })).toContain('Creek Bank');
  });

  it('escapes the text of every section type', () => {
    const text = '<script>alert(1)</script>';
    const party = { label: text, name: text, details: [text] };
    const facts = [{ label: text, value: text }];

    const markup = renderSections(
      [
        { type: 'parties', parties: [party] },
        { type: 'facts', title: text, facts },
        {
          type: 'table',
          columns: [{ label: text }],
          rows: [[{ text, note: text }]],
          totals: facts,
        },
        { type: 'text', text },
        { type: 'signatures', signatories: [party] },
      ],
      {
        branding: {
          ...DEFAULT_BRANDING,
          legalName: text,
          address: text,
          taxId: text,
          documentFooter: text,
        },
      },
    );

    expect(markup).not.toContain('<script');
  });
});

describe('paginateBlocks', () => {
  it('keeps every block once and in order, and overfills no page', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 1000 })), (heights) => {
        const blocks = heights.map((height) => ({ height, markup: html`${height}` }));

        const pages = paginateBlocks(blocks, 1000).map((page) =>
          page.map(({ markup }) => Number(markup)),
        );

        expect(pages.flat()).toEqual(heights);
        for (const page of pages)
          expect(page.reduce((total, height) => total + height, 0)).toBeLessThanOrEqual(1000);
      }),
    );
  });
});

describe('buildFileName', () => {
  it.each([
    ['Quotation QT-2026-0001', 'Quotation QT-2026-0001.pdf'],
    ['Statement ../Öz: "Metal"?', 'Statement Öz Metal.pdf'],
    ['金'.repeat(200), `${'金'.repeat(60)}.pdf`],
  ])('makes "%s" valid on a file system', (baseName, expected) => {
    expect(buildFileName(baseName, 'pdf')).toBe(expected);
  });
});

describe('formatPaymentTerms', () => {
  it.each([
    ['0', 30, 'Payment within 30 days of invoice'],
    ['20', 0, '20% advance, balance on invoice'],
    ['12.5', 1, '12.5% advance, balance within 1 day of invoice'],
    ['100', 30, 'Full payment in advance'],
  ])('describes an advance of %s percent and %i days', (advancePercent, paymentDays, expected) => {
    expect(formatPaymentTerms({ advancePercent, paymentDays })).toBe(expected);
  });
});
