import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { formatDate, formatMoney } from '@tonnebook/shared/format';
import { isManager } from '@tonnebook/shared/permissions';
import type { Payment } from '@tonnebook/shared/records/billing';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useDeletePayment } from '../../hooks/useReceivables';
import { joinTextParts } from '../../services/deals/contractText';
import IconButton from '../ui/IconButton';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

type Props = { payment: Payment };

export default memo(function PaymentRow({ payment }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const deleteAction = useDeletePayment(payment);
  const { amount, bankCharge, currency } = payment;
  const details = [joinTextParts([formatDate(payment.date), payment.reference])];
  if (isPositiveDecimal(bankCharge))
    details.push(t('billing.payment.bankChargeValue', { currency, amount: bankCharge }));
  return (
    <ListRow
      leading={<IconCircle icon="cash-outline" tone="primary" />}
      title={formatMoney(amount, currency)}
      subtitle={details.join('\n')}
      trailing={
        isManager(member) && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('billing.payment.deleteLabel', { currency, amount })}
            onPress={deleteAction.run}
          />
        )
      }
    />
  );
});
