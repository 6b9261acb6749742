import { formatPercent } from '@tonnebook/shared/format';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import Big from 'big.js';
import { i18n } from './i18n';

export type PaymentTerms = Pick<Quotation, 'advancePercent' | 'paymentDays'>;

/** Such as "20% advance, balance within 30 days of invoice". */
export function formatPaymentTerms({ advancePercent, paymentDays }: PaymentTerms): string {
  const advance = new Big(advancePercent);
  if (advance.eq(100)) return i18n.t('quotations.payment.fullAdvance');
  return i18n.t(`quotations.payment.${advance.eq(0) ? 'noAdvance' : 'partAdvance'}`, {
    count: paymentDays,
    percent: formatPercent(advancePercent),
  });
}
