import { formatDate } from '@tonnebook/shared/format';
import type { Contract } from '@tonnebook/shared/records/contract';
import { i18n } from '../i18n';
import { buildLineTable } from '../pdf/lineTable';
import type { PdfDocument, PdfParty } from '../pdf/pdfDocument';
import { listTermFacts } from './contractText';

/** What every document of a contract is built from. */
export interface DealDocumentContext {
  contract: Contract;
  seller: PdfParty;
  buyer: PdfParty;
}

export function buildContractDocument({
  contract,
  seller,
  buyer,
}: DealDocumentContext): PdfDocument {
  const dateFact = {
    label: i18n.t('contracts.form.contractDate'),
    value: formatDate(contract.contractDate),
  };
  return {
    title: i18n.t('contracts.pdf.title'),
    reference: contract.number,
    statusLabel: contract.status === 'Cancelled' ? i18n.t('common.status.Cancelled') : undefined,
    sections: [
      { type: 'parties', parties: [seller, buyer] },
      buildLineTable(contract.lines, contract.currency),
      {
        type: 'facts',
        title: i18n.t('contracts.terms.title'),
        facts: [dateFact, ...listTermFacts(contract)],
      },
      { type: 'text', title: i18n.t('contracts.terms.notes'), text: contract.terms.notes },
      { type: 'bankDetails' },
      {
        type: 'signatures',
        signatories: [
          { label: i18n.t('contracts.pdf.forSeller'), name: seller.name },
          { label: i18n.t('contracts.pdf.forBuyer'), name: buyer.name },
        ],
      },
    ],
  };
}
