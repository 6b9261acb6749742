import Big from 'big.js';
import { tonnesSchema } from '../fieldSchemas';
import type { Contract } from '../records/contract';
import type { Shipment } from '../records/shipment';
import { isPositiveDecimal } from './amounts';
import { getRemainingTonnes, sumShipmentTonnes } from './contractProgress';
import { buildCargo, type Cargo } from './shipmentCargo';
import { hasValidWeights, type ShipmentInput } from './shipmentInput';

/** Returns the input of `shipment`, or of a new shipment that carries what remains of `contract`. */
export function buildShipmentDefaults(contract: Contract, shipment?: Shipment): ShipmentInput {
  const lineTonnes = shipment
    ? contract.lines.map((_line, lineIndex) => sumShipmentTonnes([shipment], lineIndex))
    : getRemainingTonnes(contract);
  return {
    lineTonnes: lineTonnes.map((tonnes) =>
      isPositiveDecimal(tonnes) ? new Big(tonnes).toFixed() : '',
    ),
    containers: String(shipment?.containers || ''),
    containerRows:
      shipment?.containerRows.map((row) => ({ ...row, lineIndex: String(row.lineIndex) })) ?? [],
    vessel: shipment?.vessel ?? '',
    blNumber: shipment?.blNumber ?? '',
    etd: shipment?.etd ?? null,
    eta: shipment?.eta ?? null,
  };
}

/** The tonnes and value of input that is still being typed. An invalid quantity counts as 0. */
export function previewCargo(
  contract: Contract,
  { lineTonnes, containerRows }: Pick<ShipmentInput, 'lineTonnes' | 'containerRows'>,
): Pick<Cargo, 'tonnes' | 'value'> {
  const validTonnes = contract.lines.map(
    (_line, lineIndex) => tonnesSchema.safeParse(lineTonnes[lineIndex]).data ?? '',
  );
  return buildCargo(contract, {
    containers: '',
    lineTonnes: containerRows.length > 0 ? [] : validTonnes,
    containerRows: containerRows.filter(
      (row) => hasValidWeights(row) && Number(row.lineIndex) < contract.lines.length,
    ),
  });
}
