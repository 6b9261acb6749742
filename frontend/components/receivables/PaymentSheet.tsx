import { paymentInputSchema } from '@tonnebook/shared/deals/billingInput';
import { assertWithinBalance, calculateSettledAmount } from '@tonnebook/shared/deals/receivables';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { useFutureDateConfirmation } from '../../hooks/useFutureDateConfirmation';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import BalanceCard from './BalanceCard';
import PaymentShortcuts from './PaymentShortcuts';

type Props = { receivable: Receivable; draftKey: string; onClose(): void };

export default function PaymentSheet({ receivable, draftKey, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmFutureDate = useFutureDateConfirmation();
  const { id: receivableId, number, currency } = receivable;
  const form = useQueuedForm({
    draftKey,
    schema: paymentInputSchema,
    defaultValues: { amount: '', bankCharge: '', date: useToday(), reference: '' },
    errorFields: { 'payment-exceeds-balance': 'amount' },
    async buildWrite({ values: payment, newRecordId: paymentId }) {
      assertWithinBalance(receivable, calculateSettledAmount(payment));
      await confirmFutureDate(payment.date);
      const label = t('billing.payment.writeLabel', { currency, amount: payment.amount, number });
      return buildCommandWrite(
        { collection: 'payments', recordId: paymentId, parentIds: [receivableId], label },
        'createPayment',
        { paymentId, receivableId, payment },
      );
    },
    successMessage: t('billing.payment.saved'),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('billing.payment.record')}
      form={form}
      submitLabel={t('billing.payment.record')}
      onClose={onClose}
    >
      <BalanceCard receivable={receivable} />
      <DecimalField
        control={control}
        name="amount"
        kind="money"
        label={t('billing.payment.amount')}
        unit={currency}
      />
      <PaymentShortcuts methods={form.methods} balance={receivable.balance} />
      <FieldRow>
        <DecimalField
          control={control}
          name="bankCharge"
          kind="money"
          label={t('billing.payment.bankCharge')}
          unit={currency}
          placeholder="0.00"
        />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <TextField
        control={control}
        name="reference"
        label={t('billing.payment.reference')}
        kind="code"
      />
    </FormSheet>
  );
}
