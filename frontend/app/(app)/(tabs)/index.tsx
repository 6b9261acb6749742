import { getPeriod, shiftPeriod } from '@tonnebook/shared/dashboard/periods';
import { isAdmin, isManager } from '@tonnebook/shared/permissions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AttentionSection from '../../../components/dashboard/AttentionSection';
import DashboardFilters, {
  type DashboardSelection,
} from '../../../components/dashboard/DashboardFilters';
import DealValueChart from '../../../components/dashboard/DealValueChart';
import MetricCards from '../../../components/dashboard/MetricCards';
import PipelineCard from '../../../components/dashboard/PipelineCard';
import SetupChecklist from '../../../components/dashboard/SetupChecklist';
import TabScreen from '../../../components/layout/TabScreen';
import NotificationBell from '../../../components/notifications/NotificationBell';
import EmptyState from '../../../components/ui/EmptyState';
import IconButton from '../../../components/ui/IconButton';
import { useSession } from '../../../contexts/SessionContext';
import { useRecords } from '../../../hooks/data/useRecords';
import { useToday } from '../../../hooks/useClock';
import { useMemberNames } from '../../../hooks/useMembers';

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, tenant } = useSession();
  const today = useToday();
  const getMemberName = useMemberNames();
  const [selection, setSelection] = useState<DashboardSelection>({
    unit: 'month',
    periodOffset: 0,
  });
  const { unit, periodOffset, traderId } = selection;
  const scope = {
    period: shiftPeriod(getPeriod(unit, today), periodOffset),
    timeZone: tenant.timeZone,
    traderId,
  };
  const defaultScopeName = t(
    isManager(member) ? 'dashboard.scope.wholeTeam' : 'dashboard.scope.own',
  );
  const hasNoLeads =
    useRecords({ collection: 'leads', orderBy: [['updatedAt', 'desc']] }, { pageSize: 1 }).data
      ?.length === 0;
  // The first contract locks the base currency.
  const isNewCompany = !tenant.isBaseCurrencyLocked;

  return (
    <TabScreen
      title={t('dashboard.greeting', { firstName: member.name.split(' ')[0] })}
      subtitle={`${tenant.name} · ${traderId ? getMemberName(traderId) : defaultScopeName}`}
      headerActions={
        <>
          <IconButton
            icon="search-outline"
            label={t('common.search')}
            onPress={() => router.push('/search')}
          />
          <NotificationBell />
        </>
      }
    >
      <DashboardFilters selection={selection} onChange={setSelection} />
      <MetricCards scope={scope} />
      {hasNoLeads && (
        <EmptyState
          icon="people-outline"
          title={t('dashboard.empty.title')}
          message={t('dashboard.empty.message')}
          action={{ label: t('dashboard.empty.action'), onPress: () => router.push('/leads/new') }}
          isCompact
        />
      )}
      {isNewCompany && isAdmin(member) && <SetupChecklist />}
      <AttentionSection traderId={traderId} />
      {!hasNoLeads && <PipelineCard traderId={traderId} />}
      {!isNewCompany && <DealValueChart scope={scope} />}
    </TabScreen>
  );
}
