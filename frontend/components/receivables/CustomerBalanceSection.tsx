import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import type { CustomerBalance } from '@tonnebook/shared/deals/ledger';
import { formatMoney } from '@tonnebook/shared/format';
import type { Customer } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerBalances } from '../../hooks/useReceivables';
import QueryView from '../data/QueryView';
import EmptySectionCard from '../deals/EmptySectionCard';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';

type Props = { customer: Customer };

/** What the customer owes and holds as credit, per currency, across all traders' contracts. */
export default function CustomerBalanceSection({ customer }: Props): ReactElement {
  const { t } = useTranslation();
  const balances = useCustomerBalances(customer.id);
  const openLedger = (): void => router.push(`/customers/${customer.id}/ledger`);

  function renderBalanceRows({
    currency,
    outstanding,
    overdue,
    credit,
  }: CustomerBalance): ReactNode[] {
    return [
      isPositiveDecimal(outstanding) && (
        <ListRow
          key={currency}
          title={t('billing.ledger.outstanding')}
          subtitle={
            isPositiveDecimal(overdue)
              ? t('billing.ledger.overdueAmount', { currency, amount: overdue })
              : undefined
          }
          subtitleColor="danger"
          value={formatMoney(outstanding, currency)}
          onPress={openLedger}
        />
      ),
      isPositiveDecimal(credit) && (
        <ListRow
          key={`${currency}:credit`}
          title={t('billing.ledger.credit')}
          value={formatMoney(credit, currency)}
          onPress={openLedger}
        />
      ),
    ];
  }

  return (
    <>
      <SectionTitle
        title={t('billing.ledger.balanceTitle')}
        action={{ label: t('billing.ledger.open'), onPress: openLedger }}
      />
      <QueryView query={balances} isCompact>
        {(items) =>
          items.length === 0 ? (
            <EmptySectionCard icon="wallet-outline" message={t('billing.ledger.nothingOwed')} />
          ) : (
            <RowGroup>{items.flatMap(renderBalanceRows)}</RowGroup>
          )
        }
      </QueryView>
    </>
  );
}
