import type { Receivable } from '@tonnebook/shared/records/billing';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/data/useRecord';
import { useIsOnline } from '../../hooks/useConnection';
import { buildInvoiceDocument } from '../../services/deals/invoiceDocuments';
import RecordScreen from '../data/RecordScreen';
import DealPdfScreen from '../deals/DealPdfScreen';

type Props = { receivable: Receivable };

export default function InvoicePdf({ receivable }: Props): ReactElement {
  const { id, number, contractId, shipmentId, voidDate } = receivable;
  const contractQuery = useRecord('contracts', contractId);
  // The shipment of a void invoice may have changed since, so its details are not printed.
  const shipmentQuery = useRecord('shipments', voidDate ? null : shipmentId);
  const isShipmentLoading = useIsOnline() && shipmentQuery.data === undefined;
  return (
    <RecordScreen
      title={number}
      query={isShipmentLoading ? { ...shipmentQuery, data: undefined } : contractQuery}
    >
      {(contract) => (
        <DealPdfScreen
          contract={contract}
          related={{ collection: 'receivables', id }}
          buildDocument={(context) =>
            buildInvoiceDocument(receivable, shipmentQuery.data ?? null, context)
          }
        />
      )}
    </RecordScreen>
  );
}
