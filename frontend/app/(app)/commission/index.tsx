import type { CommissionOverview } from '@tonnebook/shared/commands/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CommissionFooter from '../../../components/commission/CommissionFooter';
import CommissionOverviewView from '../../../components/commission/CommissionOverviewView';
import LockButton from '../../../components/commission/LockButton';
import QueryView from '../../../components/data/QueryView';
import StackScreen from '../../../components/layout/StackScreen';
import GuideButton from '../../../components/reports/GuideButton';
import MonthPicker from '../../../components/reports/MonthPicker';
import Skeleton from '../../../components/ui/Skeleton';
import { useCommissionOverview } from '../../../hooks/useCommission';
import { useReportMonth } from '../../../hooks/useReportMonth';

const GUIDE_TOPICS = [
  { name: 'amount', icon: 'calculator-outline', tone: 'primary' },
  { name: 'timing', icon: 'boat-outline', tone: 'info' },
  { name: 'locking', icon: 'lock-closed-outline', tone: 'warning' },
  { name: 'adjustments', icon: 'swap-vertical-outline', tone: 'violet' },
] as const;

export default function CommissionRoute(): ReactElement {
  const { t } = useTranslation();
  const { month, currentMonth } = useReportMonth();
  const query = useCommissionOverview(month);
  const topics = GUIDE_TOPICS.map(({ name, ...style }) => ({
    ...style,
    title: t(`reports.commission.guide.${name}.title`),
    text: t(`reports.commission.guide.${name}.text`),
  }));

  function renderLockButton(overview: CommissionOverview): ReactElement | undefined {
    const monthToLock = overview.nextMonthToLock;
    if (monthToLock === null || monthToLock > month || monthToLock >= currentMonth)
      return undefined;
    return <LockButton overview={overview} monthToLock={monthToLock} onRejected={query.retry} />;
  }

  return (
    <StackScreen
      title={t('reports.commission.title')}
      headerActions={<GuideButton title={t('reports.commission.guide.title')} topics={topics} />}
      // A delivery can be dated in the future.
      toolbar={<MonthPicker allowsFutureMonths />}
      footer={
        query.data && (
          <CommissionFooter summary={query.data} lockButton={renderLockButton(query.data)} />
        )
      }
    >
      <QueryView query={query} skeleton={<Skeleton shape="detail" />}>
        {(overview) => <CommissionOverviewView summary={overview} />}
      </QueryView>
    </StackScreen>
  );
}
