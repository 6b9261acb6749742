import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import type { ExchangeRate } from '@tonnebook/shared/records/price';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import RemoveButton from '../prices/RemoveButton';

type Props = { exchangeRate: ExchangeRate; onRemoved(): void };

export default function RemoveRateButton({ exchangeRate, onRemoved }: Props): ReactElement {
  const { t } = useTranslation();
  const rate = formatExchangeRate(exchangeRate);
  const label = t('prices.rates.removeWriteLabel', { rate });
  const target = { collection: 'exchangeRates', recordId: exchangeRate.id, label } as const;
  return (
    <RemoveButton
      label={t('prices.rates.remove')}
      confirmation={{
        title: t('prices.rates.removeTitle', { rate }),
        message: t('prices.rates.removeMessage'),
        confirmLabel: t('prices.rates.removeConfirm'),
      }}
      write={buildCommandWrite(target, 'deleteExchangeRate', { exchangeRateId: exchangeRate.id })}
      successMessage={t('prices.rates.removed')}
      onRemoved={onRemoved}
    />
  );
}
