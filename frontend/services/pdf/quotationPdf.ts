import { formatDate } from '@tonnebook/shared/format';
import { getQuotationStatus } from '@tonnebook/shared/quotations';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import { formatDeliveryTerms } from '@tonnebook/shared/reference/incoterms';
import type { IsoDate } from '@tonnebook/shared/values';
import { i18n } from '../i18n';
import { formatPaymentTerms } from '../paymentTerms';
import { buildLineTable } from './lineTable';
import { buildBuyerParty } from './parties';
import type { PdfDocument, PdfParty } from './pdfDocument';

export function buildQuotationPdf(
  quotation: Quotation,
  seller: PdfParty,
  today: IsoDate,
): PdfDocument {
  const buyer = buildBuyerParty({ ...quotation.buyerContact, company: quotation.buyerName });
  const deliveryTerms = formatDeliveryTerms(quotation.incoterm, quotation.port);
  const isExpired = getQuotationStatus(quotation, today) === 'Expired';
  return {
    title: i18n.t('quotations.quotation'),
    reference: quotation.number,
    statusLabel: isExpired ? i18n.t('common.status.Expired') : undefined,
    sections: [
      { type: 'parties', parties: [seller, buyer] },
      {
        type: 'facts',
        facts: [
          { label: i18n.t('common.date'), value: formatDate(quotation.issueDate) },
          {
            label: i18n.t('quotations.fields.validUntil'),
            value: formatDate(quotation.validUntil),
          },
          {
            label: i18n.t('quotations.fields.delivery'),
            value: i18n.t('quotations.pdf.incoterms', { deliveryTerms }),
          },
        ],
      },
      buildLineTable(quotation.lines, quotation.currency),
      {
        type: 'text',
        title: i18n.t('quotations.pdf.paymentTerms'),
        text: formatPaymentTerms(quotation),
      },
      { type: 'text', title: i18n.t('quotations.pdf.notes'), text: quotation.notes },
    ],
  };
}
