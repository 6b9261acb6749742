import type { ReportLine, TraderCommission } from '@tonnebook/shared/commission/report';
import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { formatMoney, formatPercent } from '@tonnebook/shared/format';
import type { CommissionCalculation } from '@tonnebook/shared/records/commission';
import type { CurrencyCode } from '@tonnebook/shared/values';
import { i18n } from '../i18n';

interface CalculationStep {
  operator: '' | '−' | '×' | '=';
  label: string;
  value: string;
}

/** True for an adjustment that takes back everything, because the delivery left the locked months. */
export function isReversal({ adjustment }: ReportLine): boolean {
  const causes = adjustment?.causes ?? [];
  return causes.includes('deliveryUndone') || causes.includes('deliveryPostponed');
}

/** Returns the operands of the commission formula, without those that have no effect. */
export function listFormulaSteps(
  { value, creditNoteTotal, currency, fxToBase, policy }: CommissionCalculation,
  baseCurrency: CurrencyCode,
): CalculationStep[] {
  const steps: (CalculationStep | false)[] = [
    {
      operator: '',
      label: i18n.t('reports.commission.line.value'),
      value: formatMoney(value, currency),
    },
    isPositiveDecimal(creditNoteTotal) && {
      operator: '−',
      label: i18n.t('reports.commission.line.creditNotes'),
      value: formatMoney(creditNoteTotal, currency),
    },
    currency !== baseCurrency && {
      operator: '×',
      label: i18n.t('reports.commission.line.exchangeRate', { currency, baseCurrency }),
      value: fxToBase,
    },
    policy !== null && {
      operator: '×',
      label: i18n.t('reports.commission.line.rate', { effectiveFrom: policy.effectiveFrom }),
      value: formatPercent(policy.ratePercent),
    },
  ];
  return steps.filter((step) => step !== false);
}

/** Returns the arithmetic from the shipment's value to the line's amount. */
export function listCalculationSteps(
  line: ReportLine,
  baseCurrency: CurrencyCode,
): CalculationStep[] {
  const { calculation, adjustment, amountBase } = line;
  if (!calculation) return [];
  const buildStep = (
    operator: CalculationStep['operator'],
    name: 'commission' | 'earnedInLockedMonths' | 'alreadyLocked' | 'adjustment',
    amount: string,
  ): CalculationStep => ({
    operator,
    label: i18n.t(`reports.commission.line.${name}`),
    value: formatMoney(amount, baseCurrency),
  });

  const steps = isReversal(line)
    ? [buildStep('', 'earnedInLockedMonths', '0')]
    : [
        ...listFormulaSteps(calculation, baseCurrency),
        buildStep(calculation.policy ? '=' : '', 'commission', calculation.commission),
      ];
  if (!adjustment) return steps;
  return [
    ...steps,
    buildStep('−', 'alreadyLocked', adjustment.lockedAmountBase),
    buildStep('=', 'adjustment', amountBase),
  ];
}

export function formatShipmentLabel({
  contractNumber,
  sequenceNumber,
}: CommissionCalculation): string {
  return i18n.t('reports.commission.line.shipment', { contractNumber, sequenceNumber });
}

/** Says why the line is in its month. */
export function formatLineReason({ status, calculation, adjustment }: ReportLine): string {
  if (adjustment)
    return adjustment.causes
      .map((cause) => i18n.t(`reports.commission.cause.${cause}`))
      .join(' · ');
  if (status === 'OpeningDeficit' || status === 'ClosingDeficit')
    return i18n.t(`reports.commission.line.${status}`);
  return status === 'Credited' && calculation?.deliveredAt
    ? i18n.t('reports.commission.line.delivered', { deliveredAt: calculation.deliveredAt })
    : i18n.t('reports.commission.line.carried');
}

export function formatInvoiceStatus({ invoice }: ReportLine): string {
  return i18n.t(`reports.commission.invoice.${invoice?.status ?? 'Void'}`);
}

export function formatLineCounts({
  creditedCount,
  carriedCount,
  adjustmentCount,
}: TraderCommission): string {
  const counts = i18n.t('reports.commission.traderCounts', { creditedCount, carriedCount });
  if (adjustmentCount === 0) return counts;
  return `${counts} · ${i18n.t('reports.commission.adjustmentCount', { count: adjustmentCount })}`;
}
