import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import type { ExchangeRate } from '@tonnebook/shared/records/price';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { requestConfirmation } from '../../services/confirmation';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import Button from '../ui/Button';

type Props = { exchangeRate: ExchangeRate; onRemoved(): void };

export default function RemoveRateButton({ exchangeRate, onRemoved }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const removal = useAction(async () => {
    const { id } = exchangeRate;
    const rate = formatExchangeRate(exchangeRate);
    await requestConfirmation({
      title: t('prices.rates.removeTitle', { rate }),
      message: t('prices.rates.removeMessage'),
      confirmLabel: t('prices.rates.removeConfirm'),
      isDestructive: true,
    });
    const label = t('prices.rates.removeWriteLabel', { rate });
    await submitWrite(
      buildCommandWrite(
        { collection: 'exchangeRates', recordId: id, label },
        'deleteExchangeRate',
        { exchangeRateId: id },
      ),
      t('prices.rates.removed'),
    );
    onRemoved();
  });
  return (
    <Button
      label={t('prices.rates.remove')}
      icon="trash-outline"
      variant="text"
      isCompact
      isLoading={removal.isRunning}
      onPress={removal.run}
    />
  );
}
