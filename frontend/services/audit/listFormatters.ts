import { formatKilograms } from '@tonnebook/shared/deals/shipmentCargo';
import { formatDate, formatPercent } from '@tonnebook/shared/format';
import type { CreditAllocation } from '@tonnebook/shared/records/billing';
import type { PricePoint } from '@tonnebook/shared/records/price';
import type { QuoteLine } from '@tonnebook/shared/records/quotation';
import type { ContainerRow, ShipmentLine } from '@tonnebook/shared/records/shipment';
import { i18n } from '../i18n';
import type { ListFieldName } from './auditedFields';
import {
  formatEnum,
  formatRecordMoney,
  formatUsd,
  type FormatContext,
  type ValueFormatter,
} from './valueFormatters';

/** `label` identifies the element across an entry's `before` and `after`. */
export interface LabelledText {
  label: string;
  text: string;
}

function formatLine(line: QuoteLine | ShipmentLine, context: FormatContext): string {
  const { grade, tonnes } = line;
  const values = { grade, tonnes, price: formatRecordMoney(line.unitPrice, context) };
  if (!('lme' in line) || !line.lme) return i18n.t('team.audit.line.fixed', values);
  return i18n.t('team.audit.line.lmeLinked', {
    ...values,
    percent: formatPercent(line.lme.percent),
    metal: formatEnum(line.lme.metal),
    date: line.lme.priceDate,
  });
}

export const LIST_FORMATTERS: Record<ListFieldName, ValueFormatter<LabelledText[]>> = {
  lines: (lines: (QuoteLine | ShipmentLine)[], context) =>
    lines.map((line, index) => ({
      label: i18n.t('team.audit.line.label', { position: index + 1 }),
      text: formatLine(line, context),
    })),
  containerRows: (rows: ContainerRow[]) =>
    rows.map(({ number, seal, grossKg, tareKg }) => ({
      label: i18n.t('team.audit.container.label', { number }),
      text: i18n.t(seal ? 'team.audit.container.sealed' : 'team.audit.container.unsealed', {
        seal,
        gross: formatKilograms(grossKg),
        tare: formatKilograms(tareKg),
      }),
    })),
  allocations: (allocations: CreditAllocation[], context) =>
    allocations.map(({ receivableNumber, amount }) => ({
      label: i18n.t('team.audit.allocation', { receivableNumber }),
      text: formatRecordMoney(amount, context),
    })),
  points: (points: PricePoint[]) =>
    points.map(({ date, price }) => ({ label: formatDate(date), text: formatUsd(price) })),
};
