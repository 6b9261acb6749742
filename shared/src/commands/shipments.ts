import * as z from 'zod';
import { shipmentInputSchema } from '../deals/shipmentInput';
import { DATED_STATUSES } from '../deals/shipmentStatus';
import { dateSchema, idSchema, versionSchema } from '../fieldSchemas';
import { ALL_ROLES, MANAGER_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type ShipmentsErrorCode =
  | 'tolerance-exceeded'
  | 'shipment-tonnes-frozen'
  | 'shipment-status-changed'
  | 'shipment-not-deletable'
  | 'invoice-has-settlements';

export const shipmentsCommands = {
  createShipment: defineCommand({
    access: ALL_ROLES,
    input: z.object({ shipmentId: idSchema, contractId: idSchema, shipment: shipmentInputSchema }),
    result: declareResult<null>(),
  }),
  updateShipment: defineCommand({
    access: ALL_ROLES,
    input: z.object({
      shipmentId: idSchema,
      version: versionSchema,
      shipment: shipmentInputSchema,
    }),
    result: declareResult<null>(),
  }),
  deleteShipment: defineCommand({
    access: ALL_ROLES,
    input: z.object({ shipmentId: idSchema }),
    result: declareResult<null>(),
  }),
  /** `status` must be the shipment's next status. Shipped raises the invoice. */
  advanceShipmentStatus: defineCommand({
    access: ALL_ROLES,
    input: z.object({ shipmentId: idSchema, status: z.enum(DATED_STATUSES), date: dateSchema }),
    result: declareResult<null>(),
  }),
  /** Steps back from `currentStatus`. Stepping back from Shipped voids the invoice. */
  revertShipmentStatus: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ shipmentId: idSchema, currentStatus: z.enum(DATED_STATUSES) }),
    result: declareResult<null>(),
  }),
};
