import type { PerformanceReport } from '@tonnebook/shared/performance/scoring';
import { SCORE_WEIGHTS_ID, type ScoreWeights } from '@tonnebook/shared/records/commission';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { QueryState } from './data/queryState';
import { useCommandQuery } from './data/useCommandQuery';
import { useRecord } from './data/useRecord';

export function usePerformanceReport(month: IsoMonth): QueryState<PerformanceReport> {
  return useCommandQuery(
    'getPerformanceReport',
    { month },
    { watchedCollections: ['scoreWeights'] },
  );
}

/** `data` is `null` while the company uses the default weights. */
export function useScoreWeights(): QueryState<ScoreWeights | null> {
  return useRecord('scoreWeights', SCORE_WEIGHTS_ID);
}
