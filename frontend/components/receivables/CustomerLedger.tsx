import { LEDGER_PERIODS, type LedgerPeriod } from '@tonnebook/shared/deals/ledger';
import type { Customer } from '@tonnebook/shared/records/crm';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomerLedgers } from '../../hooks/useReceivables';
import QueryView from '../data/QueryView';
import StackScreen from '../layout/StackScreen';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import PillGroup from '../ui/PillGroup';
import Skeleton from '../ui/Skeleton';
import CurrencySwitch from './CurrencySwitch';
import LedgerView from './LedgerView';

type Props = { customer: Customer };

export default function CustomerLedger({ customer: { id, company } }: Props): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<LedgerPeriod>('quarter');
  const ledgers = useCustomerLedgers(id, period);
  const periodOptions = LEDGER_PERIODS.map((value) => ({
    value,
    label: t(`billing.ledger.period.${value}`),
  }));
  const emptyState =
    period === 'all' ? (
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
      <EmptyState
        icon="book-outline"
        title={t('billing.ledger.emptyPeriodTitle')}
        message={t('billing.ledger.nothingOwed')}
        action={{ label: t('billing.ledger.showAll'), onPress: () => setPeriod('all') }}
      />
    );

  return (
    <StackScreen
      title={t('billing.ledger.title')}
      toolbar={
        <PillGroup<LedgerPeriod> options={periodOptions} value={period} onChange={setPeriod} />
      }
      footer={
        Boolean(ledgers.data?.length) && (
          <Button
            label={t('billing.pdf.statementAction')}
            onPress={() => router.push(`/customers/${id}/statement?period=${period}`)}
          />
        )
      }
    >
      <QueryView query={ledgers} skeleton={<Skeleton shape="detail" />}>
        {(items) =>
          items.length === 0 ? (
            emptyState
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
