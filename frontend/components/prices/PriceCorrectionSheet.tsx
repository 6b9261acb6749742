import { formatDate } from '@tonnebook/shared/format';
import { dailyPricesSchema } from '@tonnebook/shared/prices/priceForm';
import type { PricePoint } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useAction } from '../../hooks/useAction';
import { usePriceWrites } from '../../hooks/usePriceWrites';
import { requestConfirmation } from '../../services/confirmation';
import DecimalField from '../form/DecimalField';
import FormSheet from '../form/FormSheet';
import Button from '../ui/Button';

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
  const submitWrite = useSubmitWrite();
  const names = { metal: t(`common.metal.${metal}`), date: formatDate(point.date) };
  const form = useQueuedForm({
    draftKey,
    schema: dailyPricesSchema,
    defaultValues: { date: point.date, prices: { [metal]: point.price } },
    buildWrite: ({ values }) => buildSaveWrite(values, () => history),
    successMessage: t('prices.correction.saved'),
    onSaved: onClose,
  });
  const removal = useAction(async () => {
    await requestConfirmation({
      title: t('prices.correction.removeTitle', names),
      message: t('prices.correction.removeMessage'),
      confirmLabel: t('prices.correction.removeConfirm'),
      isDestructive: true,
    });
    await submitWrite(buildDeleteWrite(metal, point.date), t('prices.correction.removed'));
    onClose();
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
      <Button
        label={t('prices.correction.remove')}
        icon="trash-outline"
        variant="text"
        isCompact
        isLoading={removal.isRunning}
        onPress={removal.run}
      />
    </FormSheet>
  );
}
