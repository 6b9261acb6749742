import Big from 'big.js';
import { calculateConversionPercent } from '../dashboard/metrics';
import { convertToBaseCurrency, subtractMoney, sumMoney } from '../money';
import type { Receivable } from '../records/billing';
import type { Contract } from '../records/contract';
import type { Lead, Task } from '../records/crm';
import type { Decimal } from '../values';
import type { ScoreComponent } from './weights';

/** The results of one month's `ComponentQueries`. */
export interface PerformanceRecords {
  contracts: readonly Contract[];
  leads: readonly Lead[];
  tasks: readonly Task[];
  receivables: readonly Receivable[];
}

/** One trader's raw figures for a month. Amounts are in the base currency. */
export interface PerformanceFigures {
  wonValue: Decimal;
  contractCount: number;
  wonLeadCount: number;
  closedLeadCount: number;
  onTimeTaskCount: number;
  dueTaskCount: number;
  settledValue: Decimal;
  dueValue: Decimal;
}

export function isCompletedOnTime({ done, completedAt, dueAt }: Task): boolean {
  return done && completedAt !== null && completedAt <= dueAt;
}

export function calculateDueValue({ amount, fxToBase }: Receivable): Decimal {
  return convertToBaseCurrency(amount, fxToBase);
}

/** Payments, bank charges and credits all settle a receivable. */
export function calculateSettledValue({ amount, balance, fxToBase }: Receivable): Decimal {
  return convertToBaseCurrency(subtractMoney(amount, balance), fxToBase);
}

export function calculateFigures(
  records: PerformanceRecords,
  traderId: string,
): PerformanceFigures {
  const contracts = records.contracts.filter((contract) => contract.traderId === traderId);
  const leads = records.leads.filter((lead) => lead.ownerId === traderId);
  const tasks = records.tasks.filter((task) => task.assigneeId === traderId);
  const receivables = records.receivables.filter((receivable) => receivable.traderId === traderId);
  return {
    wonValue: sumMoney(contracts.map((contract) => contract.baseValue)),
    contractCount: contracts.length,
    wonLeadCount: leads.filter((lead) => lead.status === 'Won').length,
    closedLeadCount: leads.length,
    onTimeTaskCount: tasks.filter(isCompletedOnTime).length,
    dueTaskCount: tasks.length,
    settledValue: sumMoney(receivables.map(calculateSettledValue)),
    dueValue: sumMoney(receivables.map(calculateDueValue)),
  };
}

/** The won value and three unrounded percentages. `null` means nothing to measure. */
export function calculateRawValues(
  figures: PerformanceFigures,
): Record<ScoreComponent, number | null> {
  const { contractCount, wonValue, onTimeTaskCount, dueTaskCount, settledValue, dueValue } =
    figures;
  return {
    wonValue: contractCount === 0 ? null : Number(wonValue),
    conversion: calculateConversionPercent(figures.wonLeadCount, figures.closedLeadCount),
    tasksOnTime: dueTaskCount === 0 ? null : (100 * onTimeTaskCount) / dueTaskCount,
    collections: new Big(dueValue).eq(0)
      ? null
      : new Big(settledValue).times(100).div(dueValue).toNumber(),
  };
}

export function hasActivity(figures: PerformanceFigures): boolean {
  return Object.values(calculateRawValues(figures)).some((value) => value !== null);
}
