import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import { formatDate } from '@tonnebook/shared/format';
import type { ExchangeRate } from '@tonnebook/shared/records/price';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PendingBadge from '../offline/PendingBadge';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

type Props = { exchangeRate: ExchangeRate; onEdit?(exchangeRateId: string): void };

function ExchangeRateRow({ exchangeRate, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle icon="swap-horizontal-outline" tone="info" />}
      title={formatExchangeRate(exchangeRate)}
      subtitle={t('prices.rates.validFrom', { date: formatDate(exchangeRate.date) })}
      trailing={<PendingBadge recordId={exchangeRate.id} />}
      onPress={onEdit && (() => onEdit(exchangeRate.id))}
    />
  );
}

export default memo(ExchangeRateRow);
