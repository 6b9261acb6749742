import { countDaysBetween } from '../dates';
import { SHIPMENT_STATUSES, type Shipment, type ShipmentStatus } from '../records/shipment';
import type { IsoDate } from '../values';

const UNDATED_ARRIVAL_SORT_KEY = '9999-12-31';

/** The statuses that a shipment enters on a date. */
export const DATED_STATUSES = ['Loaded', 'Shipped', 'Delivered'] as const;
export type DatedStatus = (typeof DATED_STATUSES)[number];

export const STATUS_DATE_FIELDS = {
  Loaded: 'loadedAt',
  Shipped: 'shippedAt',
  Delivered: 'deliveredAt',
} as const satisfies Record<DatedStatus, keyof Shipment>;

type ShipmentState = Pick<Shipment, 'status' | 'isContractClosed'>;

export function hasReachedStatus(
  shipment: Pick<Shipment, 'status'>,
  status: ShipmentStatus,
): boolean {
  return SHIPMENT_STATUSES.indexOf(shipment.status) >= SHIPMENT_STATUSES.indexOf(status);
}

/** True when the contract was cancelled or closed short before the shipment was Shipped. */
export function isShipmentCancelled(shipment: ShipmentState): boolean {
  return shipment.isContractClosed && !hasReachedStatus(shipment, 'Shipped');
}

export function getNextStatus(shipment: ShipmentState): DatedStatus | undefined {
  if (isShipmentCancelled(shipment)) return undefined;
  return DATED_STATUSES[SHIPMENT_STATUSES.indexOf(shipment.status)];
}

/** On a closed contract the advance is settled, so only a delivery can be undone. */
export function getPreviousStatus(shipment: ShipmentState): ShipmentStatus | undefined {
  if (shipment.isContractClosed && shipment.status !== 'Delivered') return undefined;
  return SHIPMENT_STATUSES[SHIPMENT_STATUSES.indexOf(shipment.status) - 1];
}

export function getArrivalSortKey(shipment: ShipmentState & Pick<Shipment, 'eta'>): IsoDate | null {
  return getNextStatus(shipment) ? (shipment.eta ?? UNDATED_ARRIVAL_SORT_KEY) : null;
}

/** The days since the ETA of a shipment that is still expected; 0 when it is not late. */
export function countDaysLate(shipment: Shipment, today: IsoDate): number {
  if (!shipment.eta || !getNextStatus(shipment)) return 0;
  return Math.max(0, countDaysBetween(shipment.eta, today));
}

export function canDeleteShipment(shipment: Shipment): boolean {
  return !shipment.hasBeenInvoiced && (shipment.status === 'Planned' || shipment.isContractClosed);
}
