import { advanceShipmentStatus } from './advanceShipmentStatus';
import { createShipment } from './createShipment';
import { deleteShipment } from './deleteShipment';
import { revertShipmentStatus } from './revertShipmentStatus';
import { updateShipment } from './updateShipment';

export const shipmentsHandlers = {
  advanceShipmentStatus,
  createShipment,
  deleteShipment,
  revertShipmentStatus,
  updateShipment,
};
