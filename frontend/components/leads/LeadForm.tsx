import { EMPTY_LEAD_INPUT, leadInputSchema } from '@tonnebook/shared/crm/leads';
import { idSchema } from '@tonnebook/shared/fieldSchemas';
import { isManager } from '@tonnebook/shared/permissions';
import type { Lead } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useDuplicateConfirmation } from '../../hooks/useDuplicateBuyers';
import { useLeadWrites } from '../../hooks/useLeads';
import { goBack } from '../../utils/navigation';
import ContactFieldSet from '../crm/ContactFieldSet';
import FormScreen from '../form/FormScreen';
import MemberField from '../form/MemberField';
import TextField from '../form/TextField';
import GradeField from '../grades/GradeField';
import LeadStatusFields from './LeadStatusFields';

const leadFormSchema = leadInputSchema.safeExtend({ ownerId: idSchema });

type Props = { lead?: Lead };

export default function LeadForm({ lead }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { buildCreateWrite, buildUpdateWrite } = useLeadWrites();
  const confirmIfDuplicate = useDuplicateConfirmation();
  const form = useQueuedForm({
    draftKey: `lead:${lead?.id ?? 'new'}`,
    schema: leadFormSchema,
    defaultValues: lead ?? { ...EMPTY_LEAD_INPUT, ownerId: member.id },
    version: lead?.version,
    errorFields: { 'assignee-inactive': 'ownerId' },
    async buildWrite({ values: { ownerId, ...input }, changes, newRecordId, version }) {
      if (lead) return buildUpdateWrite(lead, changes, version);
      await confirmIfDuplicate(input);
      return buildCreateWrite(newRecordId, input, ownerId);
    },
    successMessage: t('crm.leads.saved'),
    onSaved({ recordId, isQueued }): void {
      // A queued lead for another member is a command, so it has no record to open yet.
      const isQueuedCommand = isQueued && form.methods.getValues('ownerId') !== member.id;
      if (lead || isQueuedCommand) goBack();
      else router.replace(`/leads/${recordId}`);
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(lead ? 'crm.leads.edit' : 'crm.leads.new')}
      form={form}
      submitLabel={t('crm.leads.save')}
    >
      <FormProvider {...form.methods}>
        <ContactFieldSet isNewRecord={!lead} hasLocationButton />
        <GradeField control={control} name="grades" label={t('crm.fields.grades')} />
        <LeadStatusFields />
        {!lead && isManager(member) && (
          <MemberField control={control} name="ownerId" label={t('crm.fields.owner')} />
        )}
        <TextField control={control} name="notes" label={t('crm.fields.notes')} multiline />
      </FormProvider>
    </FormScreen>
  );
}
