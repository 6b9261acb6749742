import {
  AGEING_BUCKETS,
  buildAgeingQuery,
  buildUnpaidReceivablesQuery,
  type CurrencyAgeing,
} from '@tonnebook/shared/deals/ageing';
import { convertFromCents, sumMoney } from '@tonnebook/shared/money';
import { restrictQueryToViewer } from '@tonnebook/shared/permissions';
import type { CurrencyCode } from '@tonnebook/shared/values';
import { AggregateField } from 'firebase-admin/firestore';
import type { MemberContext } from '../context';
import { buildQuery } from '../references';

/** Reads one document per currency, however many receivables are unpaid. */
async function listUnpaidCurrencies({ records, member }: MemberContext): Promise<CurrencyCode[]> {
  const currencies: CurrencyCode[] = [];
  while (true) {
    const query = buildUnpaidReceivablesQuery([['currency', '>', currencies.at(-1) ?? '']]);
    const [receivable] = await records.listRecords(
      restrictQueryToViewer({ ...query, orderBy: [['currency', 'asc']] }, member),
      1,
    );
    if (!receivable) return currencies;
    currencies.push(receivable.currency);
  }
}

async function aggregateCurrency(
  { tenantId, member, today }: MemberContext,
  currency: CurrencyCode,
): Promise<CurrencyAgeing> {
  const aggregates = await Promise.all(
    AGEING_BUCKETS.map(async (bucket) => {
      const snapshot = await buildQuery(
        tenantId,
        restrictQueryToViewer(buildAgeingQuery(currency, bucket, today), member),
      )
        .aggregate({ count: AggregateField.count(), cents: AggregateField.sum('balanceCents') })
        .get();
      return { bucket, ...snapshot.data() };
    }),
  );
  const buckets = aggregates.map(({ bucket, cents }) => ({
    bucket,
    amount: convertFromCents(cents),
  }));
  return {
    currency,
    buckets,
    invoiceCount: aggregates.reduce((sum, { count }) => sum + count, 0),
    total: sumMoney(buckets.map(({ amount }) => amount)),
  };
}

/** The ageing of the unpaid receivables that the caller can see; the most used currency is first. */
export async function calculateAgeing(context: MemberContext): Promise<CurrencyAgeing[]> {
  const currencies = await listUnpaidCurrencies(context);
  const ageings = await Promise.all(
    currencies.map((currency) => aggregateCurrency(context, currency)),
  );
  return ageings.sort((first, second) => second.invoiceCount - first.invoiceCount);
}
