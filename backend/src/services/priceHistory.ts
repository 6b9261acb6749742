import { isDeepStrictEqual } from 'node:util';
import { getDayStart, getMonth } from '@tonnebook/shared/dates';
import { roundMoney } from '@tonnebook/shared/money';
import { applyPointChanges, type PointChange } from '@tonnebook/shared/prices/history';
import { assertPriceDate } from '@tonnebook/shared/prices/priceForm';
import type { PriceEntry, PricePoint } from '@tonnebook/shared/records/price';
import { METALS, type Metal } from '@tonnebook/shared/reference/metals';
import type { IsoDate, IsoMonth } from '@tonnebook/shared/values';
import type { MemberContext } from './context';
import type { RecordReader } from './recordReader';
import type { RecordTransaction } from './recordTransaction';

const RECENT_MONTH_COUNT = 2;
const RECENT_POINT_COUNT = 22;

interface PriceChange extends PointChange {
  metal: Metal;
}

/** Returns the entries of `metal` from the earliest to the latest month of `dates`. */
export async function listPriceEntries(
  records: RecordReader,
  metal: Metal,
  dates: readonly IsoDate[],
): Promise<PriceEntry[]> {
  if (dates.length === 0) return [];
  const months = dates.map(getMonth).sort();
  return records.listRecords({
    collection: 'priceEntries',
    filters: [
      ['metal', '==', metal],
      ['month', '>=', months[0]],
      ['month', '<=', months.at(-1)],
    ],
    orderBy: [['month', 'desc']],
  });
}

function listDistinctMonths(points: readonly PointChange[]): IsoMonth[] {
  return [...new Set(points.map(({ date }) => getMonth(date)))];
}

function writeEntry(
  transaction: RecordTransaction,
  storedEntry: PriceEntry | undefined,
  { metal, month, points }: Pick<PriceEntry, 'metal' | 'month' | 'points'>,
): void {
  if (isDeepStrictEqual(storedEntry?.points ?? [], points)) return;
  if (!storedEntry)
    transaction.createRecord('priceEntries', { metal, month, points }, `${metal}-${month}`);
  else if (points.length === 0) transaction.deleteRecord('priceEntries', storedEntry);
  else transaction.updateRecord('priceEntries', storedEntry.id, { points });
}

/** `points` must be sorted, and complete for the latest `RECENT_MONTH_COUNT` months with prices. */
async function refreshQuote(
  transaction: RecordTransaction,
  { now, today, tenant }: MemberContext,
  metal: Metal,
  points: readonly PricePoint[],
): Promise<void> {
  const recentMonths = listDistinctMonths(points).slice(-RECENT_MONTH_COUNT);
  const recentPoints = points
    .filter(({ date }) => recentMonths.includes(getMonth(date)))
    .slice(-RECENT_POINT_COUNT);
  const latestPoint = recentPoints.at(-1);
  const quote = await transaction.findRecord('priceQuotes', metal);
  if (isDeepStrictEqual(quote?.recentPoints, recentPoints)) return;
  if (!latestPoint) {
    if (quote) transaction.deleteRecord('priceQuotes', quote);
    return;
  }

  const { date: priceDate, price: priceUsdPerTonne } = latestPoint;
  const asOf = priceDate === today ? now : getDayStart(priceDate, tenant.timeZone);
  const fields = { metal, priceUsdPerTonne, priceDate, asOf, recentPoints };
  if (!quote) transaction.createRecord('priceQuotes', fields, metal);
  else if (isDeepStrictEqual(quote.recentPoints.at(-1), latestPoint))
    transaction.updateRecord('priceQuotes', metal, { recentPoints });
  else transaction.updateRecord('priceQuotes', metal, fields);
}

async function applyMetalChanges(
  transaction: RecordTransaction,
  context: MemberContext,
  metal: Metal,
  changes: readonly PointChange[],
): Promise<number> {
  if (changes.length === 0) return 0;
  const changedDates = changes.map(({ date }) => date);
  const [changedEntries, latestEntries] = await Promise.all([
    listPriceEntries(transaction, metal, changedDates),
    // One more than the quote needs, because a deletion can empty the latest month.
    transaction.listRecords(
      {
        collection: 'priceEntries',
        filters: [['metal', '==', metal]],
        orderBy: [['month', 'desc']],
      },
      RECENT_MONTH_COUNT + 1,
    ),
  ]);
  const storedPoints = [...changedEntries, ...latestEntries].flatMap((entry) => entry.points);
  const points = applyPointChanges(storedPoints, changes);

  for (const month of listDistinctMonths(changes)) {
    const storedEntry = changedEntries.find((entry) => entry.month === month);
    const monthPoints = points.filter(({ date }) => date.startsWith(month));
    writeEntry(transaction, storedEntry, { metal, month, points: monthPoints });
  }
  await refreshQuote(transaction, context, metal, points);

  const storedPrices = new Map(storedPoints.map(({ date, price }) => [date, price]));
  return changes.filter(({ date, price }) => price !== (storedPrices.get(date) ?? null)).length;
}

/**
 * Writes `changes` to the price history and refreshes each metal's `PriceQuote` from that history.
 * Returns the number of changes that differed from what was stored.
 */
export async function applyPriceChanges(
  transaction: RecordTransaction,
  context: MemberContext,
  changes: readonly PriceChange[],
): Promise<number> {
  for (const { date } of changes) assertPriceDate(date, context.today);
  const changeCounts = await Promise.all(
    METALS.map((metal) => {
      const metalChanges = changes
        .filter((change) => change.metal === metal)
        .map(({ date, price }) => ({ date, price: price && roundMoney(price) }));
      return applyMetalChanges(transaction, context, metal, metalChanges);
    }),
  );
  return changeCounts.reduce((total, count) => total + count, 0);
}
