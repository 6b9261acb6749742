import { listMonths } from '@tonnebook/shared/commission/months';
import { hasPayableAmount, selectLines } from '@tonnebook/shared/commission/report';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthStart,
} from '@tonnebook/shared/dates';
import type { IsoMonth } from '@tonnebook/shared/values';
import { findNextMonthToLock } from '../../backend/src/services/commission/locks';
import { callCommand } from '../fixtures/commands';
import { createPolicy, getMonthReport, lockMonth } from '../fixtures/commission';
import { createCreditNote } from '../fixtures/deals';
import { getDateDaysAgo, getInstantDaysAgo, type DemoCompany } from './demoCompany';

/** The fourth trader's first policy starts this month, so earlier contracts show "No rate". */
const POLICIES = [
  { traderIndex: 0, ratePercent: '1', monthOffset: -7 },
  { traderIndex: 0, ratePercent: '1.5', monthOffset: -2 },
  { traderIndex: 1, ratePercent: '1.25', monthOffset: -7 },
  { traderIndex: 2, ratePercent: '1', monthOffset: -7 },
  { traderIndex: 2, ratePercent: '1.2', monthOffset: 1 },
  { traderIndex: 3, ratePercent: '1', monthOffset: 0 },
];
const CLAIM_AMOUNT = '1850';

async function closeMonth({ manager }: DemoCompany, month: IsoMonth): Promise<void> {
  const date = addDays(getMonthStart(addMonths(month, 1)), 2);
  const now = getInstantDaysAgo(countDaysBetween(date, getDateDaysAgo(0)));
  await lockMonth(manager, month, now);
  const { traders } = await getMonthReport(manager, month, now);
  for (const [index, { traderId }] of traders.filter(hasPayableAmount).entries()) {
    const reference = `PAYROLL-${month}-${index + 1}`;
    await callCommand(
      manager,
      'createCommissionPayout',
      { month, traderId, date, reference },
      { now },
    );
  }
}

/** A claim against a shipment of the locked `month` gives the next month an adjustment. */
async function seedClaim({ manager }: DemoCompany, month: IsoMonth): Promise<void> {
  const line = selectLines((await getMonthReport(manager, month)).lines, 'credited').at(-1);
  if (!line?.shipmentId) return;
  await createCreditNote(manager, line.shipmentId, {
    amount: CLAIM_AMOUNT,
    reason: 'Moisture above the agreed limit',
    now: getInstantDaysAgo(1),
  });
}

/** Locks and pays out every closed month except the latest, which is left for the Manager. */
export async function seedReports(company: DemoCompany): Promise<void> {
  const { admin, traders, records } = company;
  const currentMonth = getMonth(getDateDaysAgo(0));
  for (const [index, { id: traderId }] of traders.entries()) {
    for (const { ratePercent, monthOffset } of POLICIES.filter(
      ({ traderIndex }) => traderIndex === index,
    )) {
      const effectiveFrom = getMonthStart(addMonths(currentMonth, monthOffset));
      await createPolicy(admin, { traderId, ratePercent, effectiveFrom }, admin.createdAt);
    }
  }

  const firstMonth = (await findNextMonthToLock(records, undefined)) ?? currentMonth;
  const lastLockedMonth = addMonths(currentMonth, -2);
  for (const month of listMonths(firstMonth, lastLockedMonth)) await closeMonth(company, month);
  await seedClaim(company, lastLockedMonth);
}
