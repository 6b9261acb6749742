import { lostReasonSchema } from '@tonnebook/shared/crm/leads';
import type { Lead } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useLeadWrites } from '../../hooks/useLeads';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import Pill from '../ui/Pill';
import Row from '../ui/Row';

const COMMON_REASONS = ['price', 'competitor', 'terms', 'quality', 'noReply'] as const;
const lostFormSchema = z.object({ lostReason: lostReasonSchema.min(1, 'validation.required') });

type Props = { lead: Lead; draftKey: string; onClose(): void };

export default function LostReasonSheet({ lead, draftKey, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { buildUpdateWrite } = useLeadWrites();
  const form = useQueuedForm({
    draftKey,
    schema: lostFormSchema,
    defaultValues: { lostReason: '' },
    version: lead.version,
    buildWrite: ({ values, version }) =>
      buildUpdateWrite(lead, { ...values, status: 'Lost' }, version),
    successMessage: t('crm.leads.saved'),
    onSaved: onClose,
  });
  const reasons = COMMON_REASONS.map((reason) => t(`crm.leads.lost.reasons.${reason}`));

  return (
    <FormSheet
      title={t('crm.leads.lost.title', { company: lead.company })}
      form={form}
      submitLabel={t('crm.leads.lost.action')}
      isDestructive
      onClose={onClose}
    >
      <Row gap="xs" isWrapping>
        {reasons.map((reason) => (
          <Pill
            key={reason}
            label={reason}
            onPress={() => form.methods.setValue('lostReason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <TextField control={form.control} name="lostReason" label={t('crm.fields.lostReason')} />
    </FormSheet>
  );
}
