import { splitIntoBatches } from '@tonnebook/shared/batches';
import { formatAmount, formatShortDate } from '@tonnebook/shared/format';
import { dailyPricesSchema, type DailyPrices } from '@tonnebook/shared/prices/priceForm';
import { METALS, type Metal } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AppForm } from '../../hooks/forms/useAppForm';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { usePricesUpTo } from '../../hooks/usePrices';
import { usePriceWrites } from '../../hooks/usePriceWrites';
import { goBack } from '../../utils/navigation';
import DateField from '../form/DateField';
import DecimalField from '../form/DecimalField';
import FieldRow from '../form/FieldRow';
import FormScreen from '../form/FormScreen';
import AppText from '../ui/AppText';

const EMPTY_PRICES = Object.fromEntries(METALS.map((metal) => [metal, '']));
const METAL_PAIRS = splitIntoBatches(METALS, 2);

export default function PriceEntryForm(): ReactElement {
  const { t } = useTranslation();
  const { buildSaveWrite } = usePriceWrites();
  const form: AppForm<DailyPrices> = useQueuedForm({
    draftKey: 'prices:enter',
    schema: dailyPricesSchema,
    defaultValues: { date: useToday(), prices: EMPTY_PRICES },
    errorFields: { 'price-date-in-future': 'date' },
    buildWrite: ({ values }) => buildSaveWrite(values, listKnownPoints),
    successMessage: t('prices.form.saved'),
    onSaved: goBack,
  });
  const { control } = form;
  const listKnownPoints = usePricesUpTo(useWatch({ control, name: 'date' }));

  function describeLastPrice(metal: Metal): string {
    const point = listKnownPoints(metal).at(-1);
    if (!point) return t('prices.noPrice');
    return t('prices.form.lastPrice', {
      price: formatAmount(point.price),
      date: formatShortDate(point.date),
    });
  }

  return (
    <FormScreen title={t('prices.enter')} form={form} submitLabel={t('prices.form.submit')}>
      <AppText color="muted">{t('prices.form.hint')}</AppText>
      <DateField
        control={control}
        name="date"
        label={t('prices.form.date')}
        hint={t('prices.form.dateHint')}
      />
      {METAL_PAIRS.map((metals) => (
        <FieldRow key={metals.join()}>
          {metals.map((metal) => (
            <DecimalField
              key={metal}
              control={control}
              name={`prices.${metal}`}
              kind="money"
              label={t(`common.metal.${metal}`)}
              unit={t('prices.unit')}
              hint={describeLastPrice(metal)}
            />
          ))}
        </FieldRow>
      ))}
    </FormScreen>
  );
}
