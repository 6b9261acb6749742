import type { LeadInput } from '@tonnebook/shared/crm/leads';
import { LEAD_STATUSES } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';

/** The status, and the reason that Lost requires. It needs an enclosing `FormProvider`. */
export default function LeadStatusFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<LeadInput>();
  const isLost = useWatch({ control, name: 'status' }) === 'Lost';
  const options = LEAD_STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) }));
  return (
    <>
      <SelectField
        control={control}
        name="status"
        label={t('crm.fields.status')}
        options={options}
      />
      {isLost && (
        <TextField control={control} name="lostReason" label={t('crm.fields.lostReason')} />
      )}
    </>
  );
}
