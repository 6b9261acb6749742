import { formatExchangeRate } from '@tonnebook/shared/exchangeRates';
import { formatPercent } from '@tonnebook/shared/format';
import type { LmePricing } from '@tonnebook/shared/records/quotation';
import Big from 'big.js';
import { i18n } from './i18n';

function formatAdjustment({ premiumUsd }: LmePricing): string {
  const premium = new Big(premiumUsd);
  if (premium.eq(0)) return '';
  return i18n.t(premium.gt(0) ? 'trade.formula.premium' : 'trade.formula.discount', {
    amount: premium.abs().toFixed(),
  });
}

/** `short` is for screens. `full` is for PDFs: it names the metal and labels the price date. */
export function formatLmeFormula(lme: LmePricing, length: 'short' | 'full'): string {
  const { exchangeRate, lmePrice, priceDate } = lme;
  const formula = i18n.t(`trade.formula.${length}`, {
    percent: formatPercent(lme.percent),
    metal: i18n.t(`common.metal.${lme.metal}`),
    adjustment: formatAdjustment(lme),
    lmePrice,
    priceDate,
  });
  return [
    formula,
    length === 'full' && i18n.t('trade.formula.priceDate', { priceDate }),
    exchangeRate && formatExchangeRate(exchangeRate),
  ]
    .filter(Boolean)
    .join('\n');
}
