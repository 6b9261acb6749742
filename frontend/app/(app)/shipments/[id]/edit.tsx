import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ContractLoader from '../../../../components/contracts/ContractLoader';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import ShipmentForm from '../../../../components/shipments/ShipmentForm';

export default function EditShipmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="shipments" title={t('shipments.form.editTitle')}>
      {(shipment) => (
        <ContractLoader contractId={shipment.contractId} title={t('shipments.form.editTitle')}>
          {(contract) => <ShipmentForm contract={contract} shipment={shipment} />}
        </ContractLoader>
      )}
    </RouteRecordScreen>
  );
}
