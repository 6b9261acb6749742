import { formatPercent } from '@tonnebook/shared/format';
import type { QuotationInput } from '@tonnebook/shared/quotations';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPaymentTerms, type PaymentTerms } from '../../services/paymentTerms';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import SelectInput from '../form/SelectInput';

const CUSTOM_TERMS_KEY = 'custom';
const COMMON_TERMS: PaymentTerms[] = [
  { advancePercent: '0', paymentDays: 30 },
  { advancePercent: '0', paymentDays: 0 },
  { advancePercent: '10', paymentDays: 30 },
  { advancePercent: '20', paymentDays: 30 },
  { advancePercent: '30', paymentDays: 30 },
  { advancePercent: '100', paymentDays: 0 },
];

function getTermsKey({ advancePercent, paymentDays }: PaymentTerms | QuotationInput): string {
  return `${advancePercent}/${paymentDays}`;
}

function findCommonTerms(termsKey: string): PaymentTerms | undefined {
  return COMMON_TERMS.find((terms) => getTermsKey(terms) === termsKey);
}

type Props = { methods: UseFormReturn<QuotationInput> };

export default function ValidityAndPaymentFields({
  methods: { control, setValue },
}: Props): ReactElement {
  const { t } = useTranslation();
  const termsKey = useWatch({ control, compute: getTermsKey });
  const [isCustom, setIsCustom] = useState(false);
  if (!isCustom && !findCommonTerms(termsKey)) setIsCustom(true);

  const options = COMMON_TERMS.map((terms) => ({
    value: getTermsKey(terms),
    label:
      terms.advancePercent === '0'
        ? t('quotations.payment.daysShort', { count: terms.paymentDays })
        : t('quotations.payment.advanceShort', { percent: formatPercent(terms.advancePercent) }),
    description: formatPaymentTerms(terms),
  }));

  function handleTermsChange(pickedKey: string): void {
    const terms = findCommonTerms(pickedKey);
    setIsCustom(!terms);
    if (!terms) return;
    setValue('advancePercent', terms.advancePercent, { shouldValidate: true });
    setValue('paymentDays', String(terms.paymentDays), { shouldValidate: true });
  }

  return (
    <>
      <FieldRow>
        <DateField control={control} name="validUntil" label={t('quotations.fields.validUntil')} />
        <SelectInput
          label={t('quotations.fields.payment')}
          options={[...options, { value: CUSTOM_TERMS_KEY, label: t('quotations.payment.other') }]}
          value={isCustom ? CUSTOM_TERMS_KEY : termsKey}
          onChange={handleTermsChange}
        />
      </FieldRow>
      {isCustom && (
        <FieldRow>
          <DecimalField
            control={control}
            name="advancePercent"
            kind="quantity"
            label={t('quotations.fields.advancePercent')}
            unit="%"
          />
          <DecimalField
            control={control}
            name="paymentDays"
            kind="quantity"
            inputMode="numeric"
            label={t('quotations.fields.paymentDays')}
            unit={t('quotations.fields.daysUnit')}
          />
        </FieldRow>
      )}
    </>
  );
}
