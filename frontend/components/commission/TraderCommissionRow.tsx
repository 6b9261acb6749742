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
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { formatLineCounts } from '../../services/reports/commissionText';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Badge from '../ui/Badge';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';

type Props = { summary: CommissionSummary; trader: TraderCommission };

/** Unlike `ListRow`, it moves the amount to its own line when it does not fit beside the name. */
export default function TraderCommissionRow({ summary, trader }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { month, state } = summary;
  const { traderId, traderName, ratePercents, noRateCount } = trader;
  const hasOnlyNoRateLines = noRateCount > 0 && ratePercents.length === 0;
  return (
    <Touchable
      onPress={() => router.push({ pathname: '/commission/lines', params: { month, traderId } })}
      style={styles.row}
    >
      <Avatar name={traderName} />
      <Column isFlexible style={styles.line}>
        <Row isSpread isWrapping style={styles.line}>
          <AppText variant="bodyStrong" style={styles.name}>
            {traderName}
          </AppText>
          <AppText variant="bodyStrong" isNumeric>
            {hasOnlyNoRateLines ? t('reports.noValue') : formatMoney(trader.payable, baseCurrency)}
          </AppText>
        </Row>
        <Row isWrapping style={styles.line}>
          <AppText variant="caption" color="muted" style={styles.counts}>
            {formatLineCounts(trader)}
          </AppText>
          {ratePercents.length > 0 && (
            <AppText variant="small" color="muted" isNumeric>
              {ratePercents.map(formatPercent).join(' · ')}
            </AppText>
          )}
          {noRateCount > 0 && <Badge label={t('reports.commission.noRate')} tone="warning" />}
          {trader.payout && <Badge label={t('reports.commission.payout.paid')} tone="primary" />}
          {isAwaitingPayout(trader, state) && (
            <Badge label={t('reports.commission.payout.unpaid')} tone="info" />
          )}
          <PendingBadge recordId={getPayoutId(month, traderId)} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  line: { rowGap: 2 },
  name: { flexShrink: 1 },
  counts: { flexGrow: 1, flexShrink: 1 },
});
