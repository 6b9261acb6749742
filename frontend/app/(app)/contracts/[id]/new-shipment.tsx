import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../../components/data/RouteRecordScreen';
import ShipmentForm from '../../../../components/shipments/ShipmentForm';

export default function NewShipmentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="contracts" title={t('shipments.form.newTitle')}>
      {(contract) => <ShipmentForm contract={contract} />}
    </RouteRecordScreen>
  );
}
