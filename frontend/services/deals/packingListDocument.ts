import { calculateNetKg, formatKilograms } from '@tonnebook/shared/deals/shipmentCargo';
import { formatTonnes } from '@tonnebook/shared/format';
import type { ContainerRow, Shipment } from '@tonnebook/shared/records/shipment';
import { i18n } from '../i18n';
import type { PdfDocument, PdfTable } from '../pdf/pdfDocument';
import type { DealDocumentContext } from './contractDocument';
import { listDeliveryFacts } from './contractText';
import { getLineGrade, listVoyageFacts } from './shipmentText';

function buildContainerTable(shipment: Shipment): PdfTable {
  const rows = shipment.containerRows;
  const formatTotalWeight = (getWeightKg: (row: ContainerRow) => number): string =>
    formatKilograms(rows.reduce((sum, row) => sum + getWeightKg(row), 0));
  return {
    type: 'table',
    title: i18n.t('shipments.fields.containers'),
    columns: [
      { label: i18n.t('shipments.container.number') },
      { label: i18n.t('shipments.container.seal') },
      { label: i18n.t('trade.grade') },
      { label: i18n.t('shipments.container.gross'), isNumeric: true },
      { label: i18n.t('shipments.container.tare'), isNumeric: true },
      { label: i18n.t('shipments.container.net'), isNumeric: true },
    ],
    rows: rows.map((row) => [
      { text: row.number, isStrong: true },
      row.seal,
      getLineGrade(shipment, row.lineIndex),
      formatKilograms(row.grossKg),
      formatKilograms(row.tareKg),
      formatKilograms(calculateNetKg(row)),
    ]),
    totals: [
      {
        label: i18n.t('shipments.packingList.totalGross'),
        value: formatTotalWeight((row) => Number(row.grossKg)),
      },
      {
        label: i18n.t('shipments.packingList.totalTare'),
        value: formatTotalWeight((row) => Number(row.tareKg)),
      },
      { label: i18n.t('shipments.packingList.totalNet'), value: formatTotalWeight(calculateNetKg) },
    ],
  };
}

function buildGradeTable({ lines, tonnes }: Shipment): PdfTable {
  return {
    type: 'table',
    columns: [
      { label: i18n.t('trade.table.material') },
      { label: i18n.t('shipments.fields.quantity'), isNumeric: true },
    ],
    rows: lines.map((line) => [{ text: line.grade, isStrong: true }, formatTonnes(line.tonnes)]),
    totals: [{ label: i18n.t('trade.table.total'), value: formatTonnes(tonnes) }],
  };
}

/** A packing list goes to carriers and customs, so it holds no prices. */
export function buildPackingListDocument(
  shipment: Shipment,
  { contract, seller, buyer }: DealDocumentContext,
): PdfDocument {
  return {
    title: i18n.t('shipments.packingList.title'),
    reference: `${contract.number}-${shipment.sequenceNumber}`,
    sections: [
      { type: 'parties', parties: [seller, buyer] },
      {
        type: 'facts',
        facts: [
          { label: i18n.t('contracts.contract'), value: contract.number },
          ...listDeliveryFacts(contract.terms),
          ...listVoyageFacts(shipment),
          {
            label: i18n.t('shipments.fields.containers'),
            value: String(shipment.containers || ''),
          },
        ],
      },
      buildGradeTable(shipment),
      shipment.containerRows.length > 0 && buildContainerTable(shipment),
    ],
  };
}
