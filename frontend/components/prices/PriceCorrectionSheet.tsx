import { formatDate } from '@tonnebook/shared/format';
import { dailyPricesSchema } from '@tonnebook/shared/prices/priceForm';
import type { PricePoint } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { usePriceWrites } from '../../hooks/usePriceWrites';
import DecimalField from '../form/DecimalField';
import FormSheet from '../form/FormSheet';
import RemoveButton from './RemoveButton';

type Props = {
  metal: Metal;
  point: PricePoint;
  history: PricePoint[];
  draftKey: string;
  onClose(): void;
};

export default function PriceCorrectionSheet({
  metal,
  point,
  history,
  draftKey,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { buildSaveWrite, buildDeleteWrite } = usePriceWrites();
  const names = { metal: t(`common.metal.${metal}`), date: formatDate(point.date) };
  const form = useQueuedForm({
    draftKey,
    schema: dailyPricesSchema,
    defaultValues: { date: point.date, prices: { [metal]: point.price } },
    buildWrite: ({ values }) => buildSaveWrite(values, () => history),
    successMessage: t('prices.correction.saved'),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('prices.correction.title', names)}
      form={form}
      submitLabel={t('prices.correction.submit')}
      onClose={onClose}
    >
      <DecimalField
        control={form.control}
        name={`prices.${metal}`}
        kind="money"
        label={t('prices.correction.price')}
        unit={t('prices.unit')}
      />
      <RemoveButton
        label={t('prices.correction.remove')}
        confirmation={{
          title: t('prices.correction.removeTitle', names),
          message: t('prices.correction.removeMessage'),
          confirmLabel: t('prices.correction.removeConfirm'),
        }}
        write={buildDeleteWrite(metal, point.date)}
        successMessage={t('prices.correction.removed')}
        onRemoved={onClose}
      />
    </FormSheet>
  );
}
