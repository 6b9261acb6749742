import { buildSearchKey } from '@tonnebook/shared/search';
import { DELETION_DELAY_DAYS } from '@tonnebook/shared/team/deletion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSession } from '../../contexts/SessionContext';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useAppForm } from '../../hooks/forms/useAppForm';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import AppText from '../ui/AppText';

type Props = { onClose(): void };

/** After a confirmed deletion the session ends by itself, and the sign-in screen says why. */
export default function DeleteCompanySheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const companyName = useSession().tenant.name;
  const executeCommand = useExecuteCommand();
  const isCompanyName = (text: string): boolean =>
    buildSearchKey(text) === buildSearchKey(companyName);
  const form = useAppForm({
    schema: z.object({
      typedName: z.string().refine(isCompanyName, 'team.companyData.nameMismatch'),
    }),
    defaultValues: { typedName: '' },
    onSubmit: () => executeCommand('requestCompanyDeletion', {}, { otpDescription: companyName }),
  });
  return (
    <FormSheet
      title={t('team.companyData.confirmTitle', { companyName })}
      form={form}
      submitLabel={t('team.companyData.delete')}
      isDestructive
      onClose={onClose}
    >
      <AppText color="muted">
        {t('team.companyData.confirmMessage', { dayCount: DELETION_DELAY_DAYS })}
      </AppText>
      <TextField
        control={form.control}
        name="typedName"
        label={t('team.companyData.confirmLabel')}
        hint={t('team.companyData.confirmHint', { companyName })}
        kind="name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
