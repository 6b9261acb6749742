import { isOldPrice } from '@tonnebook/shared/pricing';
import type { QuoteLine } from '@tonnebook/shared/records/quotation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import Notice from '../ui/Notice';

type Props = { lines: readonly QuoteLine[] };

/** Warns about the first of `lines` whose LME price is more than three days old. */
export default function OldPriceNotice({ lines }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const lme = lines.find((line) => line.lme && isOldPrice(line.lme.priceDate, today))?.lme;
  return lme ? (
    <Notice message={t('trade.oldPrice', { metal: lme.metal, priceDate: lme.priceDate })} />
  ) : null;
}
