import { getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate, formatDateTime, formatMoney } from '@tonnebook/shared/format';
import {
  calculateDueValue,
  calculateSettledValue,
  isCompletedOnTime,
} from '@tonnebook/shared/performance/figures';
import { buildComponentQueries } from '@tonnebook/shared/performance/queries';
import type { PerformanceReport } from '@tonnebook/shared/performance/scoring';
import type { ScoreComponent } from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Sheet from '../ui/Sheet';
import StatusBadge from '../ui/StatusBadge';
import ComponentRecords from './ComponentRecords';

type Props = {
  report: PerformanceReport;
  traderId: string;
  component: ScoreComponent;
  onClose(): void;
};

/** Lists the records that one component of a trader's score is calculated from. */
export default function ComponentSheet({
  report,
  traderId,
  component,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency, timeZone } = useSession().tenant;
  const queries = buildComponentQueries({
    month: report.month,
    now: report.calculatedAt,
    timeZone,
    traderId,
  });

  const lists: Record<ScoreComponent, ReactElement> = {
    wonValue: (
      <ComponentRecords
        query={queries.wonValue}
        onNavigate={onClose}
        getRowProps={(contract) => ({
          title: contract.customerName,
          subtitle: `${contract.number}\n${formatDate(contract.contractDate)}`,
          value: formatMoney(contract.baseValue, baseCurrency),
        })}
      />
    ),
    conversion: (
      <ComponentRecords
        query={queries.conversion}
        onNavigate={onClose}
        getRowProps={({ company, closedAt, status }) => ({
          title: company,
          subtitle: closedAt
            ? t('reports.performance.leadClosed', { date: getBusinessDate(closedAt, timeZone) })
            : undefined,
          trailing: <StatusBadge status={status} />,
        })}
      />
    ),
    tasksOnTime: (
      <ComponentRecords
        query={queries.tasksOnTime}
        onNavigate={onClose}
        getRowProps={(task) => ({
          title: task.title,
          subtitle: t('reports.performance.task.due', { dueTime: formatDateTime(task.dueAt) }),
          trailing: isCompletedOnTime(task) ? (
            <Badge label={t('reports.performance.task.onTime')} tone="primary" />
          ) : (
            <Badge
              label={t(`reports.performance.task.${task.done ? 'late' : 'open'}`)}
              tone="danger"
            />
          ),
        })}
      />
    ),
    collections: (
      <ComponentRecords
        query={queries.collections}
        onNavigate={onClose}
        getRowProps={(receivable) => ({
          title: receivable.customerName,
          subtitle: t('reports.performance.receivableDue', {
            number: receivable.number,
            dueDate: receivable.dueDate,
          }),
          value: formatMoney(calculateSettledValue(receivable), baseCurrency),
          trailing: (
            <AppText variant="small" color="muted" align="right" isNumeric>
              {t('reports.performance.settledOf', {
                due: formatMoney(calculateDueValue(receivable), baseCurrency),
              })}
            </AppText>
          ),
        })}
      />
    ),
  };

  return (
    <Sheet title={t(`reports.performance.component.${component}`)} onClose={onClose}>
      <AppText color="muted">{t(`reports.performance.explanation.${component}`)}</AppText>
      {lists[component]}
    </Sheet>
  );
}
