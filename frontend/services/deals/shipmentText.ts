import { countDaysLate, isShipmentCancelled } from '@tonnebook/shared/deals/shipmentStatus';
import { formatDate, formatTonnes } from '@tonnebook/shared/format';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { IsoDate } from '@tonnebook/shared/values';
import { i18n } from '../i18n';
import type { PdfFact } from '../pdf/pdfDocument';
import { joinTextParts } from './contractText';

/** Such as `77.420 t Zorba`. */
export function formatLoad({ tonnes, lines }: Shipment): string {
  return `${formatTonnes(tonnes)} ${[...new Set(lines.map((line) => line.grade))].join(', ')}`;
}

/** Such as `3 containers · 77.420 t Zorba`. */
export function formatCargo(shipment: Shipment): string {
  const count = shipment.containers;
  return joinTextParts([
    count > 0 && i18n.t('shipments.containerCount', { count }),
    formatLoad(shipment),
  ]);
}

/** The delivery date, or the ETA and any delay. */
export function formatArrival(shipment: Shipment, today: IsoDate): string {
  if (shipment.deliveredAt)
    return i18n.t('shipments.arrival.delivered', { date: shipment.deliveredAt });
  if (isShipmentCancelled(shipment)) return i18n.t('common.status.Cancelled');
  if (!shipment.eta) return i18n.t('shipments.arrival.none');
  const count = countDaysLate(shipment, today);
  return joinTextParts([
    i18n.t('shipments.arrival.eta', { date: shipment.eta }),
    count > 0 && i18n.t('shipments.arrival.late', { count }),
  ]);
}

export function getLineGrade({ lines }: Shipment, lineIndex: number): string {
  return lines.find((line) => line.lineIndex === lineIndex)?.grade ?? '';
}

/** A field that is not set has an empty value. */
export function listVoyageFacts({ vessel, blNumber, etd, eta }: Shipment): PdfFact[] {
  return [
    { label: i18n.t('shipments.fields.vessel'), value: vessel },
    { label: i18n.t('shipments.fields.blNumber'), value: blNumber },
    { label: i18n.t('shipments.fields.etd'), value: etd ? formatDate(etd) : '' },
    { label: i18n.t('shipments.fields.eta'), value: eta ? formatDate(eta) : '' },
  ];
}
