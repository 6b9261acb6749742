import { kycRejectionSchema } from '@tonnebook/shared/portal/kyc';
import type { Customer } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useSenderVerification } from '../../hooks/useEmails';
import { buildKycReviewWrite } from '../../hooks/useKyc';
import { goBack } from '../../utils/navigation';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';

type Props = { customer: Customer; draftKey: string; onClose(): void };

export default function RejectKycSheet({ customer, draftKey, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const verifySender = useSenderVerification();
  const { company, email } = customer;
  const form = useQueuedForm({
    draftKey,
    schema: kycRejectionSchema,
    defaultValues: { reason: '' },
    async buildWrite({ values }) {
      if (email) await verifySender();
      return buildKycReviewWrite(customer, values.reason);
    },
    successMessage: t('portal.kyc.reject.done'),
    onSaved() {
      onClose();
      goBack();
    },
  });

  return (
    <FormSheet
      title={t('portal.kyc.reject.title', { company })}
      form={form}
      submitLabel={t('portal.kyc.reject.confirm')}
      isDestructive
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('portal.kyc.reject.reason')}
        placeholder={t('portal.kyc.reject.placeholder')}
        hint={
          email ? t('portal.kyc.reject.emailHint', { email }) : t('portal.kyc.reject.noEmailHint')
        }
        multiline
      />
    </FormSheet>
  );
}
