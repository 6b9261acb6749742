import { formatAmount } from '@tonnebook/shared/format';
import type { PriceMove } from '@tonnebook/shared/prices/movement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import { MOVE_TONES } from './priceDisplay';

type Props = { move: PriceMove; showsAmount?: boolean };

export default function PriceMoveText({ move, showsAmount }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = `${move.percent}%`;
  const change = showsAmount ? `${formatAmount(move.amount)} (${percent})` : percent;
  return (
    <AppText
      variant="caption"
      color={MOVE_TONES[move.direction]}
      isNumeric
      role="img"
      aria-label={t(`prices.move.spoken.${move.direction}`, { change })}
    >
      {t(`prices.move.${move.direction}`, { change })}
    </AppText>
  );
}
