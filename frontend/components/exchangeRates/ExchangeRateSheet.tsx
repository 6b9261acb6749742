import {
  datedRateSchema,
  formatExchangeRate,
  getConversionFactor,
  getExchangeRateId,
  pickDatedRate,
} from '@tonnebook/shared/exchangeRates';
import { isLargeMove } from '@tonnebook/shared/prices/movement';
import type { DatedRate, ExchangeRate } from '@tonnebook/shared/records/price';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { AppForm } from '../../hooks/forms/useAppForm';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { useExchangeRate } from '../../hooks/useExchangeRates';
import { requestConfirmation } from '../../services/confirmation';
import { buildCommandWrite, type WriteRequest } from '../../services/writeQueue/writeRequests';
import DateField from '../form/DateField';
import FieldRow from '../form/FieldRow';
import FormSheet from '../form/FormSheet';
import { CURRENCY_OPTIONS } from '../form/referenceOptions';
import SelectField from '../form/SelectField';
import RateField from './RateField';
import RemoveRateButton from './RemoveRateButton';

type Props = {
  /** Its currencies and date identify it, so only its rate can be edited. */
  storedRate?: ExchangeRate;
  draftKey: string;
  onClose(): void;
};

export default function ExchangeRateSheet({ storedRate, draftKey, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const newRate = {
    fromCurrency: baseCurrency === 'USD' ? '' : 'USD',
    toCurrency: baseCurrency,
    rate: '',
    date: useToday(),
  };
  const form: AppForm<DatedRate> = useQueuedForm({
    draftKey,
    schema: datedRateSchema,
    defaultValues: storedRate ? pickDatedRate(storedRate) : newRate,
    buildWrite: ({ values }) => buildSaveWrite(values),
    successMessage: t('prices.rates.saved'),
    onSaved: onClose,
  });
  const { control } = form;
  const currentRate = useExchangeRate(
    ...useWatch({ control, name: ['fromCurrency', 'toCurrency', 'date'] }),
  ).data;

  async function buildSaveWrite(values: DatedRate): Promise<WriteRequest> {
    const rate = formatExchangeRate(values);
    if (
      currentRate &&
      isLargeMove(getConversionFactor(currentRate, values.fromCurrency), values.rate)
    ) {
      await requestConfirmation({
        title: t('prices.warning.title'),
        message: t('prices.rates.largeMove', {
          rate,
          previousRate: formatExchangeRate(currentRate),
        }),
        confirmLabel: t('prices.warning.confirm'),
      });
    }
    const label = t('prices.rates.writeLabel', { rate });
    return buildCommandWrite(
      { collection: 'exchangeRates', recordId: getExchangeRateId(values), label },
      'saveExchangeRate',
      values,
    );
  }

  const isDisabled = storedRate !== undefined;
  const currencyProps = { control, options: CURRENCY_OPTIONS, pickerName: 'currency', isDisabled };
  return (
    <FormSheet
      title={t(storedRate ? 'prices.rates.edit' : 'prices.rates.add')}
      form={form}
      submitLabel={t('prices.rates.submit')}
      onClose={onClose}
    >
      <FieldRow>
        <SelectField {...currencyProps} name="fromCurrency" label={t('prices.rates.from')} />
        <SelectField {...currencyProps} name="toCurrency" label={t('prices.rates.to')} />
      </FieldRow>
      <RateField control={control} />
      <DateField
        control={control}
        name="date"
        label={t('prices.rates.date')}
        isDisabled={isDisabled}
      />
      {storedRate && <RemoveRateButton exchangeRate={storedRate} onRemoved={onClose} />}
    </FormSheet>
  );
}
