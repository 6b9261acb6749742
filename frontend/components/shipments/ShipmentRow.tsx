import { countDaysLate } from '@tonnebook/shared/deals/shipmentStatus';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatArrival, formatLoad } from '../../services/deals/shipmentText';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';
import ShipmentBadge from './ShipmentBadge';

type Props = { shipment: Shipment };

export default memo(function ShipmentRow({ shipment }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListRow
      title={shipment.customerName}
      subtitle={`${formatArrival(shipment, today)}\n${formatLoad(shipment)}`}
      trailing={
        <>
          {countDaysLate(shipment, today) > 0 && (
            <Badge label={t('shipments.list.late')} tone="danger" />
          )}
          <ShipmentBadge shipment={shipment} />
          <PendingBadge recordId={shipment.id} />
        </>
      }
      hasChevron={false}
      onPress={() => openRecord({ collection: 'shipments', id: shipment.id })}
    />
  );
});
