import type { CommissionPolicy } from '../../src/records/commission';
import type { Shipment } from '../../src/records/shipment';

export function buildShipment(overrides: Partial<Shipment> = {}) {
  return {
    id: 'shipment-1',
    traderId: 'trader-1',
    contractNumber: 'SC-0001',
    contractDate: '2025-03-05',
    sequenceNumber: 1,
    customerName: 'Mundra Alloys',
    currency: 'USD',
    fxToBase: '1',
    value: '100000.00',
    creditNoteTotal: '0.00',
    deliveredAt: null,
    isContractClosed: false,
    ...overrides,
  } as Shipment;
}

export function buildPolicy(
  ratePercent: string,
  effectiveFrom = '2025-01-01',
  traderId = 'trader-1',
) {
  return {
    id: `${traderId}-${effectiveFrom}`,
    traderId,
    ratePercent,
    effectiveFrom,
  } as CommissionPolicy;
}
