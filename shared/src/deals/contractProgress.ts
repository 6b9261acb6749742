import Big from 'big.js';
import { roundTonnes, sumTonnes } from '../money';
import type { Contract, ContractStatus } from '../records/contract';
import type { Shipment } from '../records/shipment';
import type { Decimal } from '../values';
import { isPositiveDecimal } from './amounts';
import { hasReachedStatus } from './shipmentStatus';

type ContractQuantities = Pick<Contract, 'lines' | 'terms'>;
export type ShipmentQuantities = Pick<Shipment, 'lines' | 'status'>;

/** The least and the most tonnes that satisfy a line of `tonnes`. */
export function getToleranceRange(
  tonnes: Decimal,
  tolerancePercent: Decimal,
): { min: Big; max: Big } {
  const allowance = new Big(tonnes).times(tolerancePercent).div(100);
  return { min: new Big(tonnes).minus(allowance), max: allowance.plus(tonnes) };
}

export function sumShipmentTonnes(
  shipments: readonly Pick<Shipment, 'lines'>[],
  lineIndex: number,
): Decimal {
  const lines = shipments.flatMap((shipment) => shipment.lines);
  return sumTonnes(lines.filter((line) => line.lineIndex === lineIndex).map((line) => line.tonnes));
}

function selectShipped(shipments: readonly ShipmentQuantities[]): ShipmentQuantities[] {
  return shipments.filter((shipment) => hasReachedStatus(shipment, 'Shipped'));
}

/** A line above its tolerance counts as fulfilled, because a Manager has approved the excess. */
export function isEveryLineFulfilled(
  { lines, terms }: ContractQuantities,
  shipments: readonly ShipmentQuantities[],
): boolean {
  const shipped = selectShipped(shipments);
  return lines.every((line, lineIndex) =>
    getToleranceRange(line.tonnes, terms.tolerancePercent).min.lte(
      sumShipmentTonnes(shipped, lineIndex),
    ),
  );
}

function deriveContractStatus(
  contract: Contract,
  shipments: readonly ShipmentQuantities[],
): ContractStatus {
  if (contract.status === 'Cancelled') return 'Cancelled';
  if (contract.isClosedShort) return 'Completed';
  if (!shipments.some((shipment) => hasReachedStatus(shipment, 'Loaded'))) return 'Open';
  const isAllDelivered = shipments.every((shipment) => shipment.status === 'Delivered');
  return isAllDelivered && isEveryLineFulfilled(contract, shipments) ? 'Completed' : 'InShipment';
}

/** Returns the fields of `contract` that follow from `shipments`, which must be all of its own. */
export function deriveContractProgress(
  contract: Contract,
  shipments: readonly ShipmentQuantities[],
): Pick<Contract, 'status' | 'shippedTonnes' | 'allocatedTonnes'> {
  const shippedLines = selectShipped(shipments).flatMap((shipment) => shipment.lines);
  return {
    status: deriveContractStatus(contract, shipments),
    shippedTonnes: sumTonnes(shippedLines.map((line) => line.tonnes)),
    allocatedTonnes: contract.lines.map((_line, lineIndex) =>
      sumShipmentTonnes(shipments, lineIndex),
    ),
  };
}

/** The tonnes of each line that no shipment carries. A line within its tolerance has 0 left. */
export function getRemainingTonnes({ lines, terms, allocatedTonnes }: Contract): Decimal[] {
  return lines.map((line, lineIndex) => {
    const allocated = allocatedTonnes[lineIndex] ?? '0';
    const { min } = getToleranceRange(line.tonnes, terms.tolerancePercent);
    const isAllocated = isPositiveDecimal(allocated) && min.lte(allocated);
    return roundTonnes(isAllocated ? '0' : new Big(line.tonnes).minus(allocated));
  });
}

export function isContractClosed(contract: Contract): boolean {
  return contract.status === 'Cancelled' || contract.isClosedShort;
}

export function canCancelContract(contract: Contract): boolean {
  return (
    !isContractClosed(contract) &&
    !isPositiveDecimal(contract.shippedTonnes) &&
    !isPositiveDecimal(contract.paid)
  );
}

/** A Completed contract can still be closed to return an advance larger than all its invoices. */
export function canCloseContractShort(contract: Contract): boolean {
  return (
    !isContractClosed(contract) &&
    (contract.status !== 'Completed' || isPositiveDecimal(contract.undeductedAdvance))
  );
}
