import { buildUnpaidReceivablesQuery } from '@tonnebook/shared/deals/ageing';
import {
  getLedgerStart,
  type CurrencyLedger,
  type CustomerBalance,
  type LedgerPeriod,
} from '@tonnebook/shared/deals/ledger';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { Payment, Receivable } from '@tonnebook/shared/records/billing';
import type { IsoDate } from '@tonnebook/shared/values';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../services/confirmation';
import { joinTextParts } from '../services/deals/contractText';
import { showToast } from '../services/toast';
import { buildCommandWrite, type WriteTarget } from '../services/writeQueue/writeRequests';
import type { QueryState } from './data/queryState';
import { useCommandQuery } from './data/useCommandQuery';
import { useExecuteCommand } from './data/useExecuteCommand';
import { useSubmitWrite } from './data/useSubmitWrite';
import { useAction, type Action } from './useAction';
import { useToday } from './useClock';

export const RECEIVABLE_FILTERS = ['Overdue', 'Paid', 'Void'] as const;
export type ReceivableFilter = (typeof RECEIVABLE_FILTERS)[number];

// Every payment and credit note also writes its receivable.
const WATCHED_COLLECTIONS = ['receivables'] as const;

/** Without a `filter`, every unpaid receivable, longest overdue first. */
export function buildReceivablesQuery(
  filter: ReceivableFilter | undefined,
  today: IsoDate,
): QueryDefinition<'receivables'> {
  if (!filter) return buildUnpaidReceivablesQuery();
  if (filter === 'Overdue') return buildUnpaidReceivablesQuery([['dueDate', '<', today]]);
  return {
    collection: 'receivables',
    filters: [['status', '==', filter]],
    orderBy: [['createdAt', 'desc']],
  };
}

/** `action` names the write in the list of unsent changes. */
export function buildReceivableTarget({ id, number }: Receivable, action: string): WriteTarget {
  return { collection: 'receivables', recordId: id, label: joinTextParts([action, number]) };
}

export function useCustomerBalances(customerId: string): QueryState<CustomerBalance[]> {
  return useCommandQuery(
    'getCustomerBalances',
    { customerId },
    { watchedCollections: WATCHED_COLLECTIONS },
  );
}

export function useCustomerLedgers(
  customerId: string,
  period: LedgerPeriod,
): QueryState<CurrencyLedger[]> {
  return useCommandQuery(
    'getCustomerLedgers',
    { customerId, fromDate: getLedgerStart(period, useToday()) },
    { watchedCollections: WATCHED_COLLECTIONS },
  );
}

export function useVoidReceivable(receivable: Receivable): Action<[]> {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return useAction(async () => {
    const confirmLabel = t('billing.manual.void');
    await requestConfirmation({
      title: t('billing.manual.voidTitle', { number: receivable.number }),
      message: t('billing.manual.voidMessage'),
      confirmLabel,
      isDestructive: true,
    });
    await submitWrite(
      buildCommandWrite(buildReceivableTarget(receivable, confirmLabel), 'voidReceivable', {
        receivableId: receivable.id,
      }),
      t('billing.manual.voided'),
    );
  });
}

export function useDeletePayment({ id, number, currency, amount }: Payment): Action<[]> {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  return useAction(async () => {
    await requestConfirmation({
      title: t('billing.payment.deleteTitle', { currency, amount }),
      message: t('billing.payment.deleteMessage', { number }),
      confirmLabel: t('billing.payment.delete'),
      isDestructive: true,
    });
    const otpDescription = t('billing.payment.writeLabel', { currency, amount, number });
    await executeCommand('deletePayment', { paymentId: id }, { otpDescription });
    showToast(t('billing.payment.deleted'));
  });
}
