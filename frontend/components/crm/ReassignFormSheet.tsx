import { idSchema } from '@tonnebook/shared/fieldSchemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAppForm } from '../../hooks/forms/useAppForm';
import { useMembers } from '../../hooks/useMembers';
import type { WriteRequest } from '../../services/writeQueue/writeRequests';
import FormSheet from '../form/FormSheet';
import SelectField from '../form/SelectField';

const reassignFormSchema = z.object({ ownerId: idSchema });

type Props = {
  title: string;
  /** Left out of the choices. */
  currentOwnerId?: string;
  /** Explains what moves. */
  children: ReactNode;
  buildWrite(ownerId: string): WriteRequest;
  onSaved(): void;
  onClose(): void;
};

/** Its one field is a choice, so it keeps no draft. The write is queued like any other. */
export default function ReassignFormSheet({
  title,
  currentOwnerId,
  children,
  buildWrite,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const form = useAppForm({
    schema: reassignFormSchema,
    defaultValues: { ownerId: '' },
    errorFields: { 'assignee-inactive': 'ownerId' },
    async onSubmit({ ownerId }) {
      await submitWrite(buildWrite(ownerId), t('crm.reassign.done'));
      onSaved();
    },
  });
  const options = (useMembers().data ?? [])
    .filter(({ id, active }) => active && id !== currentOwnerId)
    .map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`common.role.${role}`),
    }));

  return (
    <FormSheet title={title} form={form} submitLabel={t('crm.reassign.action')} onClose={onClose}>
      {children}
      <SelectField
        control={form.control}
        name="ownerId"
        label={t('crm.reassign.newOwner')}
        options={options}
        pickerName="member"
      />
    </FormSheet>
  );
}
