import { randomUUID } from 'node:crypto';
import { shipmentsCommands } from '@tonnebook/shared/commands/shipments';
import type { ShipmentStatus } from '@tonnebook/shared/records/shipment';
import { buildShipmentInput, createContract, createShipment } from '../../../dev/fixtures/deals';
import { describeCommandAccess } from '../support/commandAccess';

async function prepareShipmentId({ trader }, status: ShipmentStatus = 'Planned') {
  const contract = await createContract(trader, { contractDate: '2026-03-05' });
  return { shipmentId: (await createShipment(trader, contract.id, { status })).id };
}

describeCommandAccess(shipmentsCommands, {
  createShipment: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: async ({ trader }) => ({
      shipmentId: randomUUID(),
      contractId: (await createContract(trader)).id,
      shipment: buildShipmentInput(),
    }),
  },
  updateShipment: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: async (tenant) => ({
      ...(await prepareShipmentId(tenant)),
      version: 1,
      shipment: buildShipmentInput({ vessel: 'Gulf Heron' }),
    }),
  },
  deleteShipment: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: prepareShipmentId,
  },
  advanceShipmentStatus: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: async (tenant) => ({
      ...(await prepareShipmentId(tenant)),
      status: 'Loaded',
      date: '2026-03-10',
    }),
  },
  revertShipmentStatus: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: async (tenant) => ({
      ...(await prepareShipmentId(tenant, 'Loaded')),
      currentStatus: 'Loaded',
    }),
  },
});
