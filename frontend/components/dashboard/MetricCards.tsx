import {
  buildClosedLeadsQuery,
  buildNewLeadsQuery,
  calculateChangePercent,
  calculateConversionPercent,
  type MetricScope,
} from '@tonnebook/shared/dashboard/metrics';
import { shiftPeriod } from '@tonnebook/shared/dashboard/periods';
import { formatCompactAmount } from '@tonnebook/shared/format';
import { convertFromCents } from '@tonnebook/shared/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { combineQueryStates } from '../../hooks/data/queryState';
import { usePeriodMetrics, type PeriodMetrics } from '../../hooks/useDashboard';
import QueryView from '../data/QueryView';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import DrillDownSheet from './DrillDownSheet';
import { formatPeriod } from './formatPeriod';
import MetricCard from './MetricCard';
import WonContractsSheet from './WonContractsSheet';

type MetricName = 'leads' | 'dealsWon' | 'conversion' | 'dealValue';

type Props = { scope: MetricScope };

function getConversionPercent({ wonLeads, closedLeads }: PeriodMetrics): number | null {
  return calculateConversionPercent(wonLeads.count, closedLeads.count);
}

export default function MetricCards({ scope }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const [openMetric, setOpenMetric] = useState<MetricName>();
  const metrics = combineQueryStates({
    current: usePeriodMetrics(scope),
    previous: usePeriodMetrics({ ...scope, period: shiftPeriod(scope.period, -1) }),
  });
  const period = formatPeriod(scope.period);

  function getCardProps(name: MetricName): { label: string; onPress(): void } {
    return { label: t(`dashboard.metric.${name}`), onPress: () => setOpenMetric(name) };
  }

  function renderSheet(
    name: MetricName,
    { newLeads, wonLeads, closedLeads }: PeriodMetrics,
  ): ReactElement {
    const sheetProps = {
      title: `${t(`dashboard.metric.${name}`)} · ${period}`,
      onClose: () => setOpenMetric(undefined),
    };
    if (name === 'leads') {
      return (
        <DrillDownSheet
          {...sheetProps}
          query={buildNewLeadsQuery(scope)}
          explanation={t('dashboard.explanation.leads', { count: newLeads.count, period })}
        />
      );
    }
    if (name === 'conversion') {
      const counts = { wonCount: wonLeads.count, lostCount: closedLeads.count - wonLeads.count };
      return (
        <DrillDownSheet
          {...sheetProps}
          query={buildClosedLeadsQuery(scope)}
          explanation={t('dashboard.explanation.conversion', { ...counts, period })}
        />
      );
    }
    return <WonContractsSheet {...sheetProps} scope={scope} />;
  }

  return (
    <QueryView query={metrics} skeleton={<Skeleton shape="tiles" />}>
      {({ current, previous }) => {
        const conversion = getConversionPercent(current);
        const previousConversion = getConversionPercent(previous);
        return (
          <Row gap="md" isWrapping>
            <MetricCard
              {...getCardProps('leads')}
              icon="people-outline"
              tone="info"
              value={String(current.newLeads.count)}
              change={current.newLeads.count - previous.newLeads.count}
            />
            <MetricCard
              {...getCardProps('dealsWon')}
              icon="trophy-outline"
              tone="primary"
              value={String(current.contracts.count)}
              change={current.contracts.count - previous.contracts.count}
            />
            <MetricCard
              {...getCardProps('conversion')}
              icon="funnel-outline"
              tone="violet"
              value={conversion === null ? '–' : `${Math.round(conversion)}%`}
              change={
                conversion === null || previousConversion === null
                  ? null
                  : conversion - previousConversion
              }
              formatChange={(points) => t('dashboard.change.points', { points })}
            />
            <MetricCard
              {...getCardProps('dealValue')}
              icon="cash-outline"
              tone="copper"
              value={`${baseCurrency} ${formatCompactAmount(convertFromCents(current.contracts.sum))}`}
              change={calculateChangePercent(current.contracts.sum, previous.contracts.sum)}
              formatChange={(percent) => `${percent}%`}
            />
            {openMetric && renderSheet(openMetric, current)}
          </Row>
        );
      }}
    </QueryView>
  );
}
