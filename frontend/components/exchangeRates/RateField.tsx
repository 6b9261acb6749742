import {
  datedRateSchema,
  formatExchangeRate,
  invertExchangeRate,
} from '@tonnebook/shared/exchangeRates';
import type { DatedRate } from '@tonnebook/shared/records/price';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DecimalField from '../form/DecimalField';

type Props = { control: Control<DatedRate> };

/** Shows the typed rate in both directions, which exposes one that was entered inverted. */
export default function RateField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const { fromCurrency, toCurrency } = values;
  const rate = datedRateSchema.safeParse(values).data;
  const question =
    fromCurrency && toCurrency && t('prices.rates.rateHint', { fromCurrency, toCurrency });
  return (
    <DecimalField
      control={control}
      name="rate"
      kind="quantity"
      label={t('prices.rates.rate')}
      unit={toCurrency}
      hint={rate ? [rate, invertExchangeRate(rate)].map(formatExchangeRate).join('\n') : question}
    />
  );
}
