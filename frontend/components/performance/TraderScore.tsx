import { calculatePoints, type PerformanceReport } from '@tonnebook/shared/performance/scoring';
import { SCORE_COMPONENTS } from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatScore } from '../../services/reports/performanceText';
import NotFoundState from '../layout/NotFoundState';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Row from '../ui/Row';
import ComponentCard from './ComponentCard';
import ScoreChange from './ScoreChange';
import ShareBar from './ShareBar';

type Props = { report: PerformanceReport; traderId: string };

export default function TraderScore({ report, traderId }: Props): ReactElement {
  const { t } = useTranslation();
  const trader = report.traders.find((candidate) => candidate.traderId === traderId);
  if (!trader) return <NotFoundState />;
  const { rank, previous } = trader;
  return (
    <>
      <Card>
        <Row isSpread isWrapping>
          <AppText variant="caption" color="muted">
            {t('reports.performance.scoreCaption', { month: report.month })}
          </AppText>
          <Badge
            label={t('reports.performance.rank', { rank, rankedCount: report.rankedCount })}
            tone={rank === 1 ? 'warning' : 'neutral'}
          />
        </Row>
        <AppText role="heading" variant="display" isNumeric>
          {formatScore(trader.score)}
        </AppText>
        <ShareBar values={calculatePoints(trader.componentScores, report.weights)} />
        <Row isSpread isWrapping>
          <ScoreChange trader={trader} />
          {previous && (
            <AppText variant="caption" color="muted" isNumeric>
              {t('reports.performance.previous', {
                score: formatScore(previous.score),
                rank: previous.rank,
              })}
            </AppText>
          )}
        </Row>
      </Card>
      {SCORE_COMPONENTS.map((component) => (
        <ComponentCard key={component} report={report} trader={trader} component={component} />
      ))}
    </>
  );
}
