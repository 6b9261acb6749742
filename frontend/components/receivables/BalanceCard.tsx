import { formatMoney } from '@tonnebook/shared/format';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

type Props = { receivable: Receivable };

/** Names the receivable that a sheet's form settles. */
export default function BalanceCard({ receivable }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={receivable.customerName}
        subtitle={receivable.number}
        value={formatMoney(receivable.balance, receivable.currency)}
        trailing={
          <AppText variant="small" color="muted" isNumeric>
            {t('billing.leftOf', { amount: receivable.amount })}
          </AppText>
        }
      />
    </RowGroup>
  );
}
