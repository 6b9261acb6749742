import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ContractLoader from '../../../components/contracts/ContractLoader';
import RouteRecordScreen from '../../../components/data/RouteRecordScreen';
import DealPdfScreen from '../../../components/deals/DealPdfScreen';
import { buildCreditNoteDocument } from '../../../services/deals/invoiceDocuments';

export default function CreditNoteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="creditNotes" title={t('billing.credit.note')}>
      {(note) => (
        <ContractLoader contractId={note.contractId} title={note.number}>
          {(contract) => (
            <DealPdfScreen
              contract={contract}
              related={{ collection: 'receivables', id: note.receivableId }}
              buildDocument={(context) => buildCreditNoteDocument(note, context)}
            />
          )}
        </ContractLoader>
      )}
    </RouteRecordScreen>
  );
}
