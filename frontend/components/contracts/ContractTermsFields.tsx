import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import TextField from '../form/TextField';
import IncotermField from '../trade/IncotermField';
import PortField from '../trade/PortField';
import SectionTitle from '../ui/SectionTitle';
import type { ContractFormValues } from './contractFormValues';

type Props = { control: Control<ContractFormValues> };

export default function ContractTermsFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('contracts.terms.title')} />
      <FieldRow>
        <IncotermField control={control} name="terms.incoterm" isOptional />
        <DecimalField
          control={control}
          name="terms.tolerancePercent"
          kind="quantity"
          label={t('contracts.terms.tolerance')}
          unit="±%"
          placeholder="5"
        />
      </FieldRow>
      <FieldRow>
        <PortField
          control={control}
          name="terms.loadingPort"
          label={t('contracts.terms.loadingPort')}
          isOptional
        />
        <PortField
          control={control}
          name="terms.destinationPort"
          label={t('contracts.terms.destinationPort')}
          isOptional
        />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="terms.shipmentWindowStart"
          label={t('contracts.terms.windowStart')}
          isClearable
        />
        <DateField
          control={control}
          name="terms.shipmentWindowEnd"
          label={t('contracts.terms.windowEnd')}
          isClearable
        />
      </FieldRow>
      <FieldRow>
        <DecimalField
          control={control}
          name="terms.advancePercent"
          kind="quantity"
          label={t('contracts.terms.advance')}
          unit="%"
          placeholder="0"
          hint={t('contracts.form.advanceHint')}
        />
        <DecimalField
          control={control}
          name="terms.paymentDays"
          kind="quantity"
          inputMode="numeric"
          label={t('contracts.terms.paymentDays')}
          unit={t('contracts.terms.dayUnit')}
          placeholder="30"
        />
      </FieldRow>
      <TextField
        control={control}
        name="terms.notes"
        label={t('contracts.terms.notes')}
        multiline
      />
    </>
  );
}
