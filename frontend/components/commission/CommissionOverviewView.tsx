import type { CommissionSummary } from '@tonnebook/shared/commission/report';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';
import RowGroup from '../ui/RowGroup';
import NoRateNotice from './NoRateNotice';
import OpenMonthNotice from './OpenMonthNotice';
import PolicySheet, { type PolicyTarget } from './PolicySheet';
import SummaryCard from './SummaryCard';
import TraderCommissionRow from './TraderCommissionRow';

type Props = { summary: CommissionSummary };

export default function CommissionOverviewView({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const [policyTarget, setPolicyTarget] = useState<PolicyTarget>();
  const { month, traders } = summary;
  return (
    <>
      <SummaryCard
        summary={summary}
        onSelectLines={(filter) =>
          router.push({ pathname: '/commission/lines', params: { month, filter } })
        }
      />
      <OpenMonthNotice summary={summary} />
      {traders.map(
        (trader) =>
          trader.missingPolicyDate !== null && (
            <NoRateNotice
              key={trader.traderId}
              trader={trader}
              contractDate={trader.missingPolicyDate}
              onSetRate={setPolicyTarget}
            />
          ),
      )}
      {traders.length > 0 ? (
        <RowGroup>
          {traders.map((trader) => (
            <TraderCommissionRow key={trader.traderId} summary={summary} trader={trader} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="wallet-outline"
          title={t('reports.commission.empty.title', { month })}
          message={t('reports.commission.empty.message')}
          action={{
            label: t('reports.commission.empty.action'),
            onPress: () => router.navigate('/deals'),
          }}
        />
      )}
      {policyTarget && <PolicySheet {...policyTarget} onClose={() => setPolicyTarget(undefined)} />}
    </>
  );
}
