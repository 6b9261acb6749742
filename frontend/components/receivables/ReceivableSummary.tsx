import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { getReceivableStatus, hasSettlements } from '@tonnebook/shared/deals/receivables';
import { formatMoney } from '@tonnebook/shared/format';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import DealSummaryCard from '../deals/DealSummaryCard';
import SegmentedBar from '../ui/SegmentedBar';
import StatusBadge from '../ui/StatusBadge';

type Props = { receivable: Receivable };

export default function ReceivableSummary({ receivable }: Props): ReactElement {
  const { t } = useTranslation();
  const status = getReceivableStatus(receivable, useToday());
  const { amount, balance, paid, credited, currency, dueDate, voidDate } = receivable;
  const isUnpaid = isPositiveDecimal(balance);

  function formatCaption(): string {
    if (voidDate) return t('billing.detail.voided', { date: voidDate });
    if (!isUnpaid) return t('billing.detail.settled');
    if (!hasSettlements(receivable)) return t('billing.detail.due', { dueDate });
    return t('billing.detail.balanceSummary', { currency, amount, dueDate });
  }

  return (
    <DealSummaryCard
      title={receivable.customerName}
      badge={<StatusBadge status={status} />}
      amount={formatMoney(isUnpaid ? balance : amount, currency)}
      caption={formatCaption()}
    >
      {!voidDate && (
        <SegmentedBar
          segments={[
            { value: Number(paid), tone: 'primary' },
            { value: Number(credited), tone: 'violet' },
          ]}
          total={Number(amount)}
        />
      )}
    </DealSummaryCard>
  );
}
