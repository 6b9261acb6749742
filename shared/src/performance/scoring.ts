import Big from 'big.js';
import type { Member } from '../records/team';
import type { Instant, IsoMonth } from '../values';
import {
  calculateFigures,
  calculateRawValues,
  hasActivity,
  type PerformanceFigures,
  type PerformanceRecords,
} from './figures';
import { mapComponents, sumComponents, TOTAL_WEIGHT, type ComponentValues } from './weights';

export const MAX_SCORE = 100;

interface TraderScore {
  traderId: string;
  traderName: string;
  figures: PerformanceFigures;
  /** Each component from 0 to 100 against the top trader, to one decimal place. */
  componentScores: ComponentValues;
  /** From 0 to 100, to one decimal place. */
  score: number;
  /** Equal scores share a rank, and the following ranks are skipped: 1, 1, 3. */
  rank: number;
}

export interface TraderPerformance extends TraderScore {
  /** `null` when the trader had nothing to measure in the previous month. */
  previous: Pick<TraderScore, 'figures' | 'score' | 'rank'> | null;
  scoreChange: number | null;
}

export interface PerformanceReport {
  month: IsoMonth;
  calculatedAt: Instant;
  weights: ComponentValues;
  /** The number of ranked traders, including those that `traders` hides from the caller. */
  rankedCount: number;
  traders: TraderPerformance[];
}

export function roundToTenth(value: number): number {
  // `prec` first removes binary floating-point error, which could tip a value that ends in 5.
  return new Big(value).prec(14).round(1, Big.roundHalfUp).toNumber();
}

/** Returns what each component contributes to the score. */
export function calculatePoints(
  componentScores: ComponentValues,
  weights: ComponentValues,
): ComponentValues {
  return mapComponents(
    (component) => (weights[component] * componentScores[component]) / TOTAL_WEIGHT,
  );
}

/** Ranks every active Trader, and any other member who has something to measure in `records`. */
export function rankTraders(
  members: readonly Member[],
  records: PerformanceRecords,
  weights: ComponentValues,
): TraderScore[] {
  const candidates = members
    .map((member) => ({ member, figures: calculateFigures(records, member.id) }))
    .filter(
      ({ member, figures }) => (member.active && member.role === 'Trader') || hasActivity(figures),
    )
    .map((candidate) => ({ ...candidate, rawValues: calculateRawValues(candidate.figures) }));
  const topValues = mapComponents((component) =>
    Math.max(0, ...candidates.map(({ rawValues }) => rawValues[component] ?? 0)),
  );

  const scores = candidates.map(({ member, figures, rawValues }) => {
    const scaledValues = mapComponents((component) =>
      topValues[component] === 0
        ? 0
        : (MAX_SCORE * (rawValues[component] ?? 0)) / topValues[component],
    );
    return {
      traderId: member.id,
      traderName: member.name,
      figures,
      componentScores: mapComponents((component) => roundToTenth(scaledValues[component])),
      score: roundToTenth(sumComponents(calculatePoints(scaledValues, weights))),
    };
  });

  return scores
    .map((trader) => ({
      ...trader,
      rank: 1 + scores.filter(({ score }) => score > trader.score).length,
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank || first.traderName.localeCompare(second.traderName),
    );
}

export function compareWithPreviousMonth(
  ranking: readonly TraderScore[],
  previousRanking: readonly TraderScore[],
): TraderPerformance[] {
  return ranking.map((trader) => {
    const previous = previousRanking.find(({ traderId }) => traderId === trader.traderId);
    if (!previous || !hasActivity(previous.figures))
      return { ...trader, previous: null, scoreChange: null };
    const { figures, score, rank } = previous;
    const scoreChange = new Big(trader.score).minus(score).toNumber();
    return { ...trader, previous: { figures, score, rank }, scoreChange };
  });
}
