import { creditNoteInputSchema } from '@tonnebook/shared/deals/billingInput';
import { assertCreditableAmount, getCreditableAmount } from '@tonnebook/shared/deals/credit';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { useFutureDateConfirmation } from '../../hooks/useFutureDateConfirmation';
import { buildShipmentTarget } from '../../hooks/useShipments';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';

type Props = { shipment: Shipment; draftKey: string; onClose(): void };

export default function CreditNoteSheet({ shipment, draftKey, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmFutureDate = useFutureDateConfirmation();
  const { id: shipmentId, receivableId, currency } = shipment;
  const title = t('billing.credit.issue');
  const form = useQueuedForm({
    draftKey,
    schema: creditNoteInputSchema,
    defaultValues: { amount: '', date: useToday(), reason: '' },
    errorFields: { 'credit-exceeds-shipment': 'amount', 'date-before-contract': 'date' },
    async buildWrite({ values: creditNote, newRecordId: creditNoteId }) {
      assertCreditableAmount(shipment, creditNote.amount);
      await confirmFutureDate(creditNote.date);
      const target = {
        ...buildShipmentTarget(shipment, title),
        parentIds: receivableId ? [receivableId] : [],
      };
      return buildCommandWrite(target, 'createCreditNote', {
        creditNoteId,
        shipmentId,
        creditNote,
      });
    },
    successMessage: t('billing.credit.issued'),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet title={title} form={form} submitLabel={title} onClose={onClose}>
      <DecimalField
        control={control}
        name="amount"
        kind="money"
        label={t('billing.fields.amount')}
        unit={currency}
        hint={t('billing.credit.maxHint', { currency, amount: getCreditableAmount(shipment) })}
      />
      <TextField
        control={control}
        name="reason"
        label={t('billing.credit.reason')}
        hint={t('billing.credit.finalHint')}
      />
      <DateField control={control} name="date" label={t('common.date')} />
    </FormSheet>
  );
}
