import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExchangeRateTable } from '../../hooks/useExchangeRates';
import PillGroup from '../ui/PillGroup';

type Props = { pair: string; onChange(pair: string): void };

/** Offers the pairs among the loaded rows of the unfiltered table. The empty `pair` selects all. */
export default function PairFilter({ pair, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const rates = useExchangeRateTable('', { isEnabled: false }).data ?? [];
  const labelsByPair = new Map(
    rates.map((rate) => [rate.pair, `${rate.fromCurrency}/${rate.toCurrency}`]),
  );
  if (labelsByPair.size < 2 && !pair) return null;
  const options = [...labelsByPair].sort().map(([value, label]) => ({ value, label }));
  return (
    <PillGroup
      options={[{ value: '', label: t('common.all') }, ...options]}
      value={pair}
      onChange={onChange}
    />
  );
}
