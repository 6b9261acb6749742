import { getPayoutId } from '@tonnebook/shared/commission/months';
import {
  isAwaitingPayout,
  type CommissionSummary,
  type TraderCommission,
} from '@tonnebook/shared/commission/report';
import { formatMoney, formatPercent } from '@tonnebook/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { formatLineCounts } from '../../services/reports/commissionText';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';

type Props = { summary: CommissionSummary; trader: TraderCommission };

export default function TraderCommissionRow({ summary, trader }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { month, state } = summary;
  const { traderId, traderName, ratePercents, noRateCount } = trader;
  const hasOnlyNoRateLines = noRateCount > 0 && ratePercents.length === 0;
  return (
    <ListRow
      title={traderName}
      subtitle={formatLineCounts(trader)}
      leading={<Avatar name={traderName} />}
      value={hasOnlyNoRateLines ? t('reports.noValue') : formatMoney(trader.payable, baseCurrency)}
      trailing={
        <>
          {ratePercents.length > 0 && (
            <AppText variant="small" color="muted" align="right" isNumeric>
              {ratePercents.map(formatPercent).join(' · ')}
            </AppText>
          )}
          {noRateCount > 0 && <Badge label={t('reports.commission.noRate')} tone="warning" />}
          {trader.payout && <Badge label={t('reports.commission.payout.paid')} tone="primary" />}
          {isAwaitingPayout(trader, state) && (
            <Badge label={t('reports.commission.payout.unpaid')} tone="info" />
          )}
          <PendingBadge recordId={getPayoutId(month, traderId)} />
        </>
      }
      onPress={() => router.push({ pathname: '/commission/lines', params: { month, traderId } })}
    />
  );
}
