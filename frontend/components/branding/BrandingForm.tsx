import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useCompanySettingsForm } from '../../hooks/useCompanySettings';
import { goBack } from '../../utils/navigation';
import FormScreen from '../form/FormScreen';
import { CURRENCY_OPTIONS, listTimeZoneOptions } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import TextField from '../form/TextField';
import RelatedWrites from '../offline/RelatedWrites';
import AppText from '../ui/AppText';
import SectionTitle from '../ui/SectionTitle';
import AccentColorField from './AccentColorField';
import BankDetailsSection from './BankDetailsSection';
import LetterheadPreview from './LetterheadPreview';
import LogoField from './LogoField';

export default function BrandingForm(): ReactElement {
  const { t } = useTranslation();
  const { id, timeZone, isBaseCurrencyLocked } = useSession().tenant;
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const form = useCompanySettingsForm(goBack);
  const { control } = form;

  return (
    <FormScreen title={t('company.title')} form={form} submitLabel={t('company.save')}>
      <RelatedWrites recordId={id} />
      <LetterheadPreview control={control} />
      <AppText variant="caption" color="muted" align="center">
        {t('company.preview.hint')}
      </AppText>

      <SectionTitle title={t('company.sections.look')} />
      <LogoField control={control} />
      <AccentColorField control={control} />

      <SectionTitle title={t('company.sections.details')} />
      <TextField control={control} name="name" label={t('company.fields.name')} kind="name" />
      <TextField
        control={control}
        name="legalName"
        label={t('company.fields.legalName')}
        hint={t('company.fields.legalNameHint')}
        kind="name"
      />
      <TextField
        control={control}
        name="address"
        label={t('company.fields.address')}
        autoComplete="street-address"
        multiline
      />
      <TextField control={control} name="taxId" label={t('company.fields.taxId')} kind="code" />
      <TextField
        control={control}
        name="documentFooter"
        label={t('company.fields.documentFooter')}
        hint={t('company.fields.documentFooterHint')}
        multiline
      />

      <SectionTitle title={t('company.sections.regional')} />
      <SelectField
        control={control}
        name="baseCurrency"
        label={t('common.baseCurrency')}
        hint={t(
          isBaseCurrencyLocked
            ? 'company.fields.baseCurrencyLocked'
            : 'company.fields.baseCurrencyHint',
        )}
        options={CURRENCY_OPTIONS}
        isDisabled={isBaseCurrencyLocked}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('common.timeZone')}
        hint={t('company.fields.timeZoneHint')}
        options={timeZoneOptions}
      />

      <BankDetailsSection />
    </FormScreen>
  );
}
