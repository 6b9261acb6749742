import { isManager } from '@tonnebook/shared/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/data/QueryView';
import StackScreen from '../../../components/layout/StackScreen';
import PerformanceExportButton from '../../../components/performance/PerformanceExportButton';
import Ranking from '../../../components/performance/Ranking';
import ScoreGuideButton from '../../../components/performance/ScoreGuideButton';
import TraderScore from '../../../components/performance/TraderScore';
import MonthPicker from '../../../components/reports/MonthPicker';
import Skeleton from '../../../components/ui/Skeleton';
import { useSession } from '../../../contexts/SessionContext';
import { usePerformanceReport } from '../../../hooks/usePerformance';
import { useReportMonth } from '../../../hooks/useReportMonth';

export default function PerformanceRoute(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { month } = useReportMonth();
  const query = usePerformanceReport(month);
  return (
    <StackScreen
      title={t('reports.performance.title')}
      headerActions={<ScoreGuideButton />}
      toolbar={<MonthPicker />}
      footer={<PerformanceExportButton month={month} />}
    >
      <QueryView query={query} skeleton={<Skeleton shape="cards" />}>
        {(report) =>
          isManager(member) ? (
            <Ranking report={report} />
          ) : (
            <TraderScore report={report} traderId={member.id} />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
