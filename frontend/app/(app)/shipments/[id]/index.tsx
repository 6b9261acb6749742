import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import ShipmentDetail from '../../../../components/shipments/ShipmentDetail';

export default function ShipmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="shipments" title={t('shipments.shipment')}>
      {(shipment) => <ShipmentDetail shipment={shipment} />}
    </RouteRecordScreen>
  );
}
