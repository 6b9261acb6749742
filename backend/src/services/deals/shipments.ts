import { assertSummableAmount } from '@tonnebook/shared/deals/amounts';
import { buildCargo, type Cargo } from '@tonnebook/shared/deals/shipmentCargo';
import type { ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import { getArrivalSortKey } from '@tonnebook/shared/deals/shipmentStatus';
import { buildDocumentSearchTokens } from '@tonnebook/shared/documentSearch';
import type { Viewer } from '@tonnebook/shared/permissions';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';

type ShipmentDetails = Cargo &
  Pick<Shipment, 'vessel' | 'blNumber' | 'etd' | 'eta' | 'searchTokens'>;

interface ShipmentWithContract {
  shipment: Shipment;
  contract: Contract;
  /** The contract's shipments except `shipment`. */
  otherShipments: Shipment[];
}

export function listContractShipments(
  records: RecordReader,
  contractId: string,
): Promise<Shipment[]> {
  return records.listRecords({
    collection: 'shipments',
    filters: [['contractId', '==', contractId]],
  });
}

export async function loadShipmentWithContract(
  records: RecordReader,
  viewer: Viewer,
  shipmentId: string,
): Promise<ShipmentWithContract> {
  const shipment = await records.getAccessibleRecord(viewer, 'shipments', shipmentId);
  const contract = await records.getRecord('contracts', shipment.contractId);
  const shipments = await listContractShipments(records, contract.id);
  return { shipment, contract, otherShipments: shipments.filter(({ id }) => id !== shipmentId) };
}

/** A container is found as `CSQU3054383`, as `CSQU 3054383` and as `CSQU 305438-3`. */
function listContainerSpellings(number: string): string[] {
  return [number, number.replace(/^(.{4})/, '$1 '), number.replace(/^(.{4})(.{6})/, '$1 $2 ')];
}

export function buildShipmentDetails(contract: Contract, input: ShipmentInput): ShipmentDetails {
  const { vessel, blNumber, etd, eta } = input;
  const cargo = buildCargo(contract, input);
  assertSummableAmount(cargo.value);
  const containerSpellings = cargo.containerRows.flatMap((row) =>
    listContainerSpellings(row.number),
  );
  const searchTokens = buildDocumentSearchTokens(
    [contract.number],
    [contract.customerName, vessel, blNumber, ...containerSpellings],
  );
  return { ...cargo, vessel, blNumber, etd, eta, searchTokens };
}

/** Marks the shipments of a contract that is being cancelled or closed short. */
export async function markShipmentsClosed(
  transaction: RecordTransaction,
  contractId: string,
): Promise<void> {
  for (const shipment of await listContractShipments(transaction, contractId)) {
    transaction.updateRecord('shipments', shipment.id, {
      isContractClosed: true,
      arrivalSortKey: getArrivalSortKey({ ...shipment, isContractClosed: true }),
    });
  }
}
