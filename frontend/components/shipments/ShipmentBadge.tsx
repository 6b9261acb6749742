import { isShipmentCancelled } from '@tonnebook/shared/deals/shipmentStatus';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import StatusBadge from '../ui/StatusBadge';

type Props = { shipment: Shipment };

export default function ShipmentBadge({ shipment }: Props): ReactElement {
  return <StatusBadge status={isShipmentCancelled(shipment) ? 'Cancelled' : shipment.status} />;
}
