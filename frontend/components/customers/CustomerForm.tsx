import { EMPTY_CONTACT } from '@tonnebook/shared/crm/buyers';
import { customerInputSchema } from '@tonnebook/shared/crm/customers';
import type { Customer } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useCustomerWrites } from '../../hooks/useCustomers';
import { useDuplicateConfirmation } from '../../hooks/useDuplicateBuyers';
import { goBack } from '../../utils/navigation';
import ContactFieldSet from '../crm/ContactFieldSet';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';

type Props = { customer?: Customer };

export default function CustomerForm({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const { buildCreateWrite, buildUpdateWrite } = useCustomerWrites();
  const confirmIfDuplicate = useDuplicateConfirmation();
  const form = useQueuedForm({
    draftKey: `customer:${customer?.id ?? 'new'}`,
    schema: customerInputSchema,
    defaultValues: customer ?? { ...EMPTY_CONTACT, address: '' },
    version: customer?.version,
    async buildWrite({ values, changes, newRecordId, version }) {
      if (customer) return buildUpdateWrite(customer, changes, version);
      await confirmIfDuplicate(values);
      return buildCreateWrite(newRecordId, values);
    },
    successMessage: t('crm.customers.saved'),
    onSaved: ({ recordId }) => (customer ? goBack() : router.replace(`/customers/${recordId}`)),
  });

  return (
    <FormScreen
      title={t(customer ? 'crm.customers.edit' : 'crm.customers.new')}
      form={form}
      submitLabel={t('crm.customers.save')}
    >
      <FormProvider {...form.methods}>
        <ContactFieldSet isNewRecord={!customer} />
      </FormProvider>
      <TextField
        control={form.control}
        name="address"
        label={t('crm.fields.address')}
        hint={t('crm.fields.addressHint')}
        multiline
      />
    </FormScreen>
  );
}
