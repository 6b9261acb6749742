import { leadInputSchema, type LeadInput } from '@tonnebook/shared/crm/leads';
import type { Lead } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useLeadWrites } from '../../hooks/useLeads';
import { goBack } from '../../utils/navigation';
import FormScreen from '../form/FormScreen';
import { COUNTRY_OPTIONS } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import GradeField from '../grades/GradeField';

const EMPTY_LEAD: LeadInput = {
  company: '',
  contactName: '',
  email: '',
  phone: '',
  country: '',
  grades: [],
  notes: '',
  status: 'New',
  lostReason: '',
};

type Props = { lead?: Lead };

export default function LeadForm({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const { buildCreateWrite, buildUpdateWrite } = useLeadWrites();
  const form = useQueuedForm({
    draftKey: `lead:${lead?.id ?? 'new'}`,
    schema: leadInputSchema,
    defaultValues: lead ?? EMPTY_LEAD,
    version: lead?.version,
    buildWrite: ({ values, changes, newRecordId, version }) =>
      lead ? buildUpdateWrite(lead, changes, version) : buildCreateWrite(newRecordId, values),
    successMessage: t('crm.leadSaved'),
    onSaved: ({ recordId }) => (lead ? goBack() : router.replace(`/leads/${recordId}`)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(lead ? 'crm.editLead' : 'crm.newLead')}
      form={form}
      submitLabel={t('crm.saveLead')}
    >
      <TextField control={control} name="company" label={t('crm.fields.company')} kind="name" />
      <SelectField
        control={control}
        name="country"
        label={t('common.country')}
        options={COUNTRY_OPTIONS}
        pickerName="country"
      />
      <TextField
        control={control}
        name="contactName"
        label={t('crm.fields.contactName')}
        kind="name"
      />
      <TextField control={control} name="phone" label={t('crm.fields.phone')} kind="phone" />
      <TextField control={control} name="email" label={t('common.email')} kind="email" />
      <GradeField control={control} name="grades" label={t('crm.fields.grades')} />
      <TextField control={control} name="notes" label={t('crm.fields.notes')} multiline />
    </FormScreen>
  );
}
