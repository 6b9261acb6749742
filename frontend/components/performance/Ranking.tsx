import { hasActivity } from '@tonnebook/shared/performance/figures';
import type { PerformanceReport } from '@tonnebook/shared/performance/scoring';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';
import RankingCard from './RankingCard';

type Props = { report: PerformanceReport };

export default function Ranking({ report: { month, traders } }: Props): ReactNode {
  const { t } = useTranslation();
  if (traders.some((trader) => hasActivity(trader.figures)))
    return traders.map((trader) => (
      <RankingCard key={trader.traderId} trader={trader} month={month} />
    ));
  return (
    <EmptyState
      icon="podium-outline"
      title={t('reports.performance.empty.title', { month })}
      message={t('reports.performance.empty.message')}
      action={{
        label: t('reports.performance.empty.action'),
        onPress: () => router.navigate('/leads'),
      }}
    />
  );
}
