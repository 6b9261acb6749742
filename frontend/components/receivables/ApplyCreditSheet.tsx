import { getMinAmount } from '@tonnebook/shared/deals/amounts';
import { creditApplicationInputSchema } from '@tonnebook/shared/deals/billingInput';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Decimal } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { buildReceivableTarget } from '../../hooks/useReceivables';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import DecimalField from '../form/DecimalField';
import FormSheet from '../form/FormSheet';
import BalanceCard from './BalanceCard';

type Props = { receivable: Receivable; credit: Decimal; draftKey: string; onClose(): void };

export default function ApplyCreditSheet({
  receivable,
  credit,
  draftKey,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id: receivableId, balance, currency } = receivable;
  const title = t('billing.credit.apply');
  const form = useQueuedForm({
    draftKey,
    schema: creditApplicationInputSchema,
    defaultValues: { amount: getMinAmount(credit, balance) },
    errorFields: { 'payment-exceeds-balance': 'amount', 'credit-insufficient': 'amount' },
    buildWrite: ({ values }) =>
      buildCommandWrite(buildReceivableTarget(receivable, title), 'applyCustomerCredit', {
        ...values,
        receivableId,
      }),
    successMessage: t('billing.credit.applied'),
    onSaved: onClose,
  });

  return (
    <FormSheet title={title} form={form} submitLabel={title} onClose={onClose}>
      <BalanceCard receivable={receivable} />
      <DecimalField
        control={form.control}
        name="amount"
        kind="money"
        label={t('billing.fields.amount')}
        unit={currency}
        hint={t('billing.credit.applyHint', { currency, amount: credit })}
      />
    </FormSheet>
  );
}
