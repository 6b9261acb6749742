import type { MonthState } from '@tonnebook/shared/commission/months';
import {
  LINE_STATUSES,
  type CommissionSummary,
  type LineFilter,
} from '@tonnebook/shared/commission/report';
import { formatMoney } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import HeadlineAmount from '../ui/HeadlineAmount';
import Row from '../ui/Row';
import StatRow from '../ui/StatRow';
import AmountRow from './AmountRow';

const STATE_TONES: Record<MonthState, Tone> = {
  Open: 'info',
  Closed: 'warning',
  Locked: 'primary',
};

type Props = { summary: CommissionSummary; onSelectLines?(filter: LineFilter): void };

export default function SummaryCard({
  summary: { state, totals },
  onSelectLines,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { amounts, payable } = totals;
  const isAdjusted = totals.adjustmentCount > 0 || Number(amounts.OpeningDeficit) !== 0;
  const breakdownStatuses = LINE_STATUSES.filter((status) =>
    status === 'Credited' ? isAdjusted : Number(amounts[status]) !== 0,
  );
  const counts = [
    {
      filter: 'credited',
      count: totals.creditedCount,
      label: t('reports.commission.shipmentsCredited'),
    },
    {
      filter: 'carried',
      count: totals.carriedCount,
      label: t('reports.commission.filter.carried'),
    },
    { filter: 'noRate', count: totals.noRateCount, label: t('reports.commission.noRate') },
  ] as const;

  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText variant="caption" color="muted">
          {t(isAdjusted ? 'reports.commission.payable' : 'reports.commission.status.Credited')}
        </AppText>
        <Badge label={t(`reports.commission.state.${state}`)} tone={STATE_TONES[state]} />
      </Row>
      <HeadlineAmount role="heading" text={formatMoney(payable, baseCurrency)} />
      {breakdownStatuses.map((status) => (
        <AmountRow
          key={status}
          label={t(`reports.commission.total.${status}`)}
          value={formatMoney(amounts[status], baseCurrency)}
        />
      ))}
      {onSelectLines && (
        <StatRow
          stats={counts.map(({ filter, count, label }) => ({
            value: String(count),
            label,
            onPress: () => onSelectLines(filter),
          }))}
        />
      )}
    </Card>
  );
}
