import type { CommissionOverview } from '@tonnebook/shared/commands/reports';
import { formatMoney } from '@tonnebook/shared/format';
import type { IsoMonth } from '@tonnebook/shared/values';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useExecuteCommand } from '../../hooks/data/useExecuteCommand';
import { useAction } from '../../hooks/useAction';
import { useReportMonth } from '../../hooks/useReportMonth';
import { requestConfirmation } from '../../services/confirmation';
import { showToast } from '../../services/toast';
import Button from '../ui/Button';

type Props = { overview: CommissionOverview; monthToLock: IsoMonth; onRejected(): void };

/** Locks the displayed month, or leads to the earlier month that must be locked first. */
export default function LockButton({ overview, monthToLock, onRejected }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const executeCommand = useExecuteCommand();
  const { setMonth } = useReportMonth();
  const { month, checksum, totals } = overview;
  const monthName = format(parseISO(monthToLock), 'MMMM');

  const lockAction = useAction(async () => {
    const messages = [
      t('reports.commission.lock.message', { amount: formatMoney(totals.payable, baseCurrency) }),
      totals.noRateCount > 0 &&
        t('reports.commission.lock.noRateWarning', { count: totals.noRateCount }),
    ];
    await requestConfirmation({
      title: t('reports.commission.lock.title', { month }),
      message: messages.filter(Boolean).join('\n\n'),
      confirmLabel: t('reports.commission.lock.confirm'),
    });
    try {
      await executeCommand('lockCommissionMonth', { month, checksum });
    } catch (error) {
      onRejected();
      throw error;
    }
    showToast(t('reports.commission.lock.done', { month }));
  });

  if (month !== monthToLock) {
    return (
      <Button
        label={t('reports.commission.lock.review', { monthName })}
        isFlexible
        onPress={() => setMonth(monthToLock)}
      />
    );
  }
  return (
    <Button
      label={t('reports.commission.lock.action', { monthName })}
      icon="lock-closed-outline"
      isFlexible
      isLoading={lockAction.isRunning}
      onPress={lockAction.run}
    />
  );
}
