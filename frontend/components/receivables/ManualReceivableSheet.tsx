import { addDays } from '@tonnebook/shared/dates';
import { manualReceivableInputSchema } from '@tonnebook/shared/deals/billingInput';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { joinTextParts } from '../../services/deals/contractText';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';

type Props = { contract: Contract; draftKey: string; onClose(): void };

export default function ManualReceivableSheet({
  contract,
  draftKey,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const title = t('billing.manual.add');
  const form = useQueuedForm({
    draftKey,
    schema: manualReceivableInputSchema,
    defaultValues: {
      description: '',
      amount: '',
      issueDate: today,
      dueDate: addDays(today, contract.terms.paymentDays),
    },
    buildWrite: ({ values, newRecordId }) =>
      buildCommandWrite(
        {
          collection: 'receivables',
          recordId: newRecordId,
          parentIds: [contract.id],
          label: joinTextParts([title, contract.number]),
        },
        'createReceivable',
        { receivableId: newRecordId, contractId: contract.id, receivable: values },
      ),
    successMessage: t('billing.manual.saved'),
    onSaved: onClose,
  });
  const { control } = form;

  return (
    <FormSheet title={title} form={form} submitLabel={title} onClose={onClose}>
      <TextField
        control={control}
        name="description"
        label={t('billing.fields.description')}
        hint={t('billing.manual.descriptionHint')}
      />
      <DecimalField
        control={control}
        name="amount"
        kind="money"
        label={t('billing.fields.amount')}
        unit={contract.currency}
      />
      <FieldRow>
        <DateField control={control} name="issueDate" label={t('billing.fields.issueDate')} />
        <DateField control={control} name="dueDate" label={t('billing.fields.dueDate')} />
      </FieldRow>
    </FormSheet>
  );
}
