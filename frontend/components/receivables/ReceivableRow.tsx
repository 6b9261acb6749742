import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { countDaysOverdue, getReceivableStatus } from '@tonnebook/shared/deals/receivables';
import { formatMoney, formatShortDate } from '@tonnebook/shared/format';
import type { Receivable } from '@tonnebook/shared/records/billing';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { formatNumberAndTiming } from '../../services/deals/contractText';
import { formatReceivablePurpose } from '../../services/deals/receivableText';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import ListRow from '../ui/ListRow';
import StatusBadge from '../ui/StatusBadge';

type Props = {
  receivable: Receivable;
  /** Titles the row with the receivable's purpose instead of its customer. */
  isWithinContract?: boolean;
};

/** Shows the balance of an unpaid receivable, and the amount of any other. */
export default memo(function ReceivableRow({ receivable, isWithinContract }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, number, balance, amount, currency } = receivable;
  const isUnpaid = isPositiveDecimal(balance);

  function formatTiming(): string {
    if (!isUnpaid) return formatShortDate(receivable.issueDate);
    const count = countDaysOverdue(receivable, today);
    return count > 0
      ? t('billing.daysLate', { count })
      : t('billing.dueOn', { date: receivable.dueDate });
  }

  return (
    <ListRow
      title={isWithinContract ? formatReceivablePurpose(receivable) : receivable.customerName}
      subtitle={formatNumberAndTiming(number, formatTiming())}
      value={formatMoney(isUnpaid ? balance : amount, currency)}
      trailing={
        <>
          <StatusBadge status={getReceivableStatus(receivable, today)} />
          <PendingBadge recordId={id} />
        </>
      }
      onPress={() => openRecord({ collection: 'receivables', id })}
    />
  );
});
