import type { Customer } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerLedgers } from '../../hooks/useReceivables';
import QueryView from '../data/QueryView';
import StackScreen from '../layout/StackScreen';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import Skeleton from '../ui/Skeleton';
import CurrencySwitch from './CurrencySwitch';
import LedgerView from './LedgerView';

type Props = { customer: Customer };

export default function CustomerLedger({ customer: { id, company } }: Props): ReactElement {
  const { t } = useTranslation();
  const ledgers = useCustomerLedgers(id);
  return (
    <StackScreen
      title={t('billing.ledger.title')}
      footer={
        Boolean(ledgers.data?.length) && (
          <Button
            label={t('billing.pdf.statementAction')}
            onPress={() => router.push(`/customers/${id}/statement`)}
          />
        )
      }
    >
      <QueryView query={ledgers} skeleton={<Skeleton shape="detail" />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="book-outline"
              title={t('billing.ledger.emptyTitle')}
              message={t('billing.ledger.emptyMessage')}
              action={{
                label: t('contracts.list.emptyAction'),
                onPress: () => router.push(`/contracts/new?customerId=${id}`),
              }}
            />
          ) : (
            <CurrencySwitch items={items}>
              {(ledger) => <LedgerView key={ledger.currency} ledger={ledger} company={company} />}
            </CurrencySwitch>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
