import { formatMoney } from '@tonnebook/shared/format';
import { calculateRawValues, type PerformanceFigures } from '@tonnebook/shared/performance/figures';
import { roundToTenth, type TraderPerformance } from '@tonnebook/shared/performance/scoring';
import type { ScoreComponent } from '@tonnebook/shared/performance/weights';
import type { CurrencyCode } from '@tonnebook/shared/values';
import { i18n } from '../i18n';

export function formatScore(score: number): string {
  return roundToTenth(score).toFixed(1);
}

export function formatScoreChange({ scoreChange }: TraderPerformance): string {
  if (scoreChange === null) return i18n.t('reports.performance.change.none');
  if (scoreChange === 0) return i18n.t('reports.performance.change.same');
  return i18n.t(`reports.performance.change.${scoreChange > 0 ? 'up' : 'down'}`, {
    points: formatScore(Math.abs(scoreChange)),
  });
}

/** Returns the amount or percentage that `component` is scaled from. */
export function formatRawFigure(
  figures: PerformanceFigures,
  component: ScoreComponent,
  baseCurrency: CurrencyCode,
): string {
  const rawValue = calculateRawValues(figures)[component];
  if (rawValue === null) return i18n.t('reports.noValue');
  return component === 'wonValue'
    ? formatMoney(figures.wonValue, baseCurrency)
    : `${roundToTenth(rawValue)}%`;
}

/** Returns the counts or amounts that the raw figure is calculated from. */
export function formatFigureDetail(
  figures: PerformanceFigures,
  component: ScoreComponent,
  baseCurrency: CurrencyCode,
): string {
  if (calculateRawValues(figures)[component] === null)
    return i18n.t('reports.performance.nothingToMeasure');
  return i18n.t(`reports.performance.detail.${component}`, {
    ...figures,
    count: figures.contractCount,
    baseCurrency,
  });
}
