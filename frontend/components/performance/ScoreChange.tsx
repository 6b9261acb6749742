import type { TraderPerformance } from '@tonnebook/shared/performance/scoring';
import type { ReactElement } from 'react';
import { formatScoreChange } from '../../services/reports/performanceText';
import AppText from '../ui/AppText';

type Props = { trader: TraderPerformance };

export default function ScoreChange({ trader }: Props): ReactElement {
  const scoreChange = trader.scoreChange ?? 0;
  const changeColor = scoreChange > 0 ? 'primary' : 'danger';
  return (
    <AppText variant="caption" color={scoreChange === 0 ? 'muted' : changeColor} isNumeric>
      {formatScoreChange(trader)}
    </AppText>
  );
}
