import { formatMoney } from '@tonnebook/shared/format';
import { sumLineTonnes, sumLineTotals } from '@tonnebook/shared/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { previewLine } from '../../hooks/useMarketData';
import AppText from '../ui/AppText';
import { narrowToLineForm, type LineFormProps, type LineFormValues } from './lineForm';

/** The running total of the lines that have a price, for a form's `summary`. */
export default function LinesTotal<Values extends LineFormValues>({
  methods,
  market,
}: LineFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const inputs = useWatch({ control: narrowToLineForm(methods).control, name: 'lines' });
  const lines = inputs.flatMap((input) => previewLine(input, market).line ?? []);
  return (
    <>
      <AppText variant="small" color="muted" isNumeric>
        {t('trade.totalWithTonnes', { tonnes: sumLineTonnes(lines) })}
      </AppText>
      <AppText variant="heading" isNumeric>
        {formatMoney(sumLineTotals(lines), market.currency)}
      </AppText>
    </>
  );
}
