import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/data/QueryView';
import StackScreen from '../../../components/layout/StackScreen';
import ScoreGuideButton from '../../../components/performance/ScoreGuideButton';
import TraderScore from '../../../components/performance/TraderScore';
import Skeleton from '../../../components/ui/Skeleton';
import { usePerformanceReport } from '../../../hooks/usePerformance';
import { useReportMonth } from '../../../hooks/useReportMonth';

export default function TraderPerformanceRoute(): ReactElement {
  const { t } = useTranslation();
  const { traderId } = useLocalSearchParams<{ traderId: string }>();
  const query = usePerformanceReport(useReportMonth().month);
  const trader = query.data?.traders.find((candidate) => candidate.traderId === traderId);
  return (
    <StackScreen
      title={trader?.traderName ?? t('reports.performance.title')}
      headerActions={<ScoreGuideButton />}
    >
      <QueryView query={query} skeleton={<Skeleton shape="detail" />}>
        {(report) => <TraderScore report={report} traderId={traderId} />}
      </QueryView>
    </StackScreen>
  );
}
