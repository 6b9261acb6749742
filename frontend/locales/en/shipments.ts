import type { ShipmentsErrorCode } from '@tonnebook/shared/commands/shipments';

export const shipments = {};

export const shipmentsErrors: Record<ShipmentsErrorCode, string> = {
  'tolerance-exceeded':
    'The contract allows {{maxTonnes, tonnes}} of {{grade}} in all. Ask a Manager to enter more.',
  'shipment-tonnes-frozen':
    'This shipment has been invoiced, so its tonnes can’t change. A Manager can step it back or issue a credit note.',
  'shipment-status-changed':
    'This shipment’s status has changed meanwhile. Check it and try again.',
  'shipment-not-deletable': 'Only a planned shipment that was never invoiced can be deleted.',
  'invoice-has-settlements':
    '{{number}} has payments or credit notes, so this shipment can’t be stepped back.',
};
