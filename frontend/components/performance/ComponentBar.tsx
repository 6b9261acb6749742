import { MAX_SCORE, type TraderPerformance } from '@tonnebook/shared/performance/scoring';
import type { ScoreComponent } from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import SegmentedBar from '../ui/SegmentedBar';
import { COMPONENT_STYLES } from './componentStyles';

type Props = { trader: TraderPerformance; component: ScoreComponent };

export default function ComponentBar({ trader, component }: Props): ReactElement {
  const segment = {
    value: trader.componentScores[component],
    tone: COMPONENT_STYLES[component].tone,
  };
  return <SegmentedBar segments={[segment]} total={MAX_SCORE} />;
}
