import { bankDetailsSchema } from '@tonnebook/shared/commands/company';
import type { BankDetails } from '@tonnebook/shared/records/branding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useDraftForm } from '../../hooks/forms/useDraftForm';
import { useAction } from '../../hooks/useAction';
import { getLegalName } from '../../services/pdf/parties';
import { showToast } from '../../services/toast';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

type Props = { onClose(): void };

export default function BankDetailsSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { tenant } = useSession();
  const executeCommand = useExecuteCommand();

  async function saveBankDetails(bankDetails: BankDetails | null): Promise<void> {
    const otpDescription = bankDetails
      ? `${bankDetails.bankName} · ${bankDetails.accountNumber}`
      : t('company.bank.remove');
    await executeCommand('updateBankDetails', { bankDetails }, { otpDescription });
    showToast(t(bankDetails ? 'company.bank.saved' : 'company.bank.removed'));
    onClose();
  }

  const removal = useAction(() => saveBankDetails(null));
  const form = useDraftForm({
    draftKey: 'bankDetails',
    schema: bankDetailsSchema,
    defaultValues: tenant.bankDetails ?? {
      bankName: '',
      accountName: getLegalName(tenant),
      accountNumber: '',
      swiftCode: '',
    },
    onSubmit: ({ values }) => saveBankDetails(values),
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('company.bank.title')}
      onClose={onClose}
      form={form}
      submitLabel={t('company.bank.save')}
    >
      <Notice tone="info" icon="shield-checkmark-outline" message={t('company.bank.codeNotice')} />
      <TextField control={control} name="bankName" label={t('company.bank.bankName')} kind="name" />
      <TextField
        control={control}
        name="accountName"
        label={t('company.bank.accountName')}
        kind="name"
      />
      <TextField
        control={control}
        name="accountNumber"
        label={t('company.bank.accountNumber')}
        kind="code"
      />
      <TextField
        control={control}
        name="swiftCode"
        label={t('company.bank.swiftCode')}
        kind="code"
      />
      {tenant.bankDetails && (
        <Button
          label={t('company.bank.remove')}
          icon="trash-outline"
          variant="dangerText"
          isCompact
          isLoading={removal.isRunning}
          onPress={removal.run}
        />
      )}
    </FormSheet>
  );
}
