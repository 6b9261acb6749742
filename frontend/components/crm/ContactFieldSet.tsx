import type { ContactFields } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findCountry, type Coordinates } from '../../services/location';
import { COUNTRY_OPTIONS } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import SectionTitle from '../ui/SectionTitle';
import DuplicateNotice from './DuplicateNotice';
import LocationButton from './LocationButton';

type Props = { isNewRecord: boolean; hasLocationButton?: boolean };

/** The fields that leads and customers share. It needs an enclosing `FormProvider`. */
export default function ContactFieldSet({ isNewRecord, hasLocationButton }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ContactFields>();

  async function handleLocated(coordinates: Coordinates): Promise<void> {
    setValue('country', await findCountry(coordinates), { shouldValidate: true });
  }

  return (
    <>
      <TextField control={control} name="company" label={t('crm.fields.company')} kind="name" />
      {isNewRecord && <DuplicateNotice />}
      <SelectField
        control={control}
        name="country"
        label={t('common.country')}
        options={COUNTRY_OPTIONS}
        pickerName="country"
      />
      {hasLocationButton && <LocationButton onLocated={handleLocated} />}
      <SectionTitle title={t('crm.optionalDetails')} />
      <TextField
        control={control}
        name="contactName"
        label={t('crm.fields.contactName')}
        kind="name"
      />
      <TextField
        control={control}
        name="phone"
        label={t('crm.fields.phone')}
        hint={t('crm.fields.phoneHint')}
        kind="phone"
      />
      <TextField control={control} name="email" label={t('common.email')} kind="email" />
    </>
  );
}
