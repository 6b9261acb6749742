import Big from 'big.js';
import { normalizeContainerNumber } from '../containerNumber';
import { AppError } from '../errors';
import { roundTonnes } from '../money';
import { isManager, type Viewer } from '../permissions';
import { calculateLineTotal, sumLineTonnes, sumLineTotals } from '../pricing';
import type { Contract } from '../records/contract';
import type { QuoteLine } from '../records/quotation';
import type { ContainerRow, Shipment, ShipmentLine } from '../records/shipment';
import type { Decimal } from '../values';
import { formatWholeNumber, isPositiveDecimal } from './amounts';
import { getToleranceRange, sumShipmentTonnes } from './contractProgress';
import type { ShipmentInput } from './shipmentInput';

/** A heavier load gives a warning and is not rejected. */
export const USUAL_MAX_NET_KG = 29_000;

type ContainerWeights = Pick<ContainerRow, 'grossKg' | 'tareKg'>;
type CargoInput = Pick<ShipmentInput, 'lineTonnes' | 'containers' | 'containerRows'>;
export type Cargo = Pick<Shipment, 'lines' | 'tonnes' | 'value' | 'containers' | 'containerRows'>;

export function calculateNetKg({ grossKg, tareKg }: ContainerWeights): number {
  return Number(grossKg) - Number(tareKg);
}

/** `28090` → `28,090 kg` */
export function formatKilograms(weightKg: Decimal | number): string {
  return `${formatWholeNumber(String(weightKg))} kg`;
}

function sumNetTonnes(rows: readonly ContainerWeights[]): Decimal {
  return roundTonnes(new Big(rows.reduce((sum, row) => sum + calculateNetKg(row), 0)).div(1000));
}

/** Returns what a shipment of `contract` carries. `input` must satisfy `shipmentInputSchema`. */
export function buildCargo(contract: Pick<Contract, 'lines'>, input: CargoInput): Cargo {
  const containerRows = input.containerRows.map((row) => ({
    ...row,
    number: normalizeContainerNumber(row.number),
    lineIndex: Number(row.lineIndex),
  }));
  const lineCount = contract.lines.length;
  if (
    input.lineTonnes.length > lineCount ||
    containerRows.some((row) => row.lineIndex >= lineCount)
  ) {
    throw new AppError(
      'invalid-input',
      `A line index must be less than the line count ${lineCount}`,
    );
  }

  const getTonnes = (lineIndex: number): Decimal =>
    containerRows.length > 0
      ? sumNetTonnes(containerRows.filter((row) => row.lineIndex === lineIndex))
      : roundTonnes(input.lineTonnes[lineIndex] || '0');
  const lines = contract.lines
    .map(({ grade, unitPrice }, lineIndex) => ({
      lineIndex,
      grade,
      unitPrice,
      tonnes: getTonnes(lineIndex),
    }))
    .filter((line) => isPositiveDecimal(line.tonnes));
  return {
    lines,
    containerRows,
    containers: containerRows.length || Number(input.containers),
    tonnes: sumLineTonnes(lines),
    value: sumLineTotals(convertToQuoteLines(lines)),
  };
}

/**
 * Returns the first of `lines` that takes its contract line above the tolerance. `previousLines`
 * are those of the edited shipment; a line that does not grow is never reported again.
 */
export function findToleranceExcess(
  contract: Contract,
  lines: readonly ShipmentLine[],
  previousLines: ShipmentLine[] = [],
): { grade: string; maxTonnes: Decimal } | undefined {
  for (const { lineIndex, grade, tonnes } of lines) {
    const increase = new Big(tonnes).minus(
      sumShipmentTonnes([{ lines: previousLines }], lineIndex),
    );
    const { max } = getToleranceRange(
      contract.lines[lineIndex]?.tonnes ?? '0',
      contract.terms.tolerancePercent,
    );
    if (increase.gt(0) && increase.plus(contract.allocatedTonnes[lineIndex] ?? '0').gt(max)) {
      return { grade, maxTonnes: roundTonnes(max.round(3, Big.roundDown)) };
    }
  }
  return undefined;
}

export function assertToleranceAllowed(
  viewer: Viewer,
  contract: Contract,
  lines: ShipmentLine[],
  previousLines?: ShipmentLine[],
): void {
  const excess = findToleranceExcess(contract, lines, previousLines);
  if (excess && !isManager(viewer)) {
    throw new AppError(
      'tolerance-exceeded',
      `Only a Manager can ship more than ${excess.maxTonnes} t of ${excess.grade}`,
      excess,
    );
  }
}

/** Adds each line's total, for the tables that also show quotation and contract lines. */
export function convertToQuoteLines(lines: readonly ShipmentLine[]): QuoteLine[] {
  return lines.map(({ grade, tonnes, unitPrice }) => ({
    grade,
    tonnes,
    unitPrice,
    total: calculateLineTotal(tonnes, unitPrice),
    lme: null,
  }));
}
