import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ContractLoader from '../../../../components/contracts/ContractLoader';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import DealPdfScreen from '../../../../components/deals/DealPdfScreen';
import { buildPackingListDocument } from '../../../../services/deals/packingListDocument';

export default function PackingListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="shipments" title={t('shipments.packingList.title')}>
      {(shipment) => (
        <ContractLoader contractId={shipment.contractId} title={t('shipments.packingList.title')}>
          {(contract) => (
            <DealPdfScreen
              contract={contract}
              related={{ collection: 'shipments', id: shipment.id }}
              buildDocument={(context) => buildPackingListDocument(shipment, context)}
            />
          )}
        </ContractLoader>
      )}
    </RouteRecordScreen>
  );
}
