import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { countDaysOverdue } from '@tonnebook/shared/deals/receivables';
import { formatDate, formatMoney } from '@tonnebook/shared/format';
import { isManager } from '@tonnebook/shared/permissions';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Decimal } from '@tonnebook/shared/values';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useRecord } from '../../hooks/data/useRecord';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/useClock';
import { useSheetState } from '../../hooks/useSheetState';
import { listDeductionFacts } from '../../services/deals/invoiceDocuments';
import { formatReceivablePurpose } from '../../services/deals/receivableText';
import RecordGroup from '../data/RecordGroup';
import EmptySectionCard from '../deals/EmptySectionCard';
import FactGroup from '../deals/FactGroup';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import SectionTitle from '../ui/SectionTitle';
import CreditNotesSection from './CreditNotesSection';
import CustomerCreditNotice from './CustomerCreditNotice';
import PaymentRow from './PaymentRow';
import PaymentSheet from './PaymentSheet';
import ReceivableLinks from './ReceivableLinks';
import ReceivableMenu from './ReceivableMenu';
import ReceivableSummary from './ReceivableSummary';
import ReminderCard from './ReminderCard';

type Props = { receivable: Receivable };

export default function ReceivableDetail({ receivable }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { id, currency, balance } = receivable;
  const draftKey = `payment:${id}`;
  const paymentSheet = useSheetState(draftKey);
  const contract = useRecord('contracts', receivable.contractId).data;
  const payments = useRecords({
    collection: 'payments',
    filters: [['receivableId', '==', id]],
    orderBy: [['date', 'desc']],
  });
  const daysOverdue = countDaysOverdue(receivable, useToday());
  const isUnpaid = isPositiveDecimal(balance);
  const formatIfPositive = (amount: Decimal): string =>
    isPositiveDecimal(amount) ? formatMoney(amount, currency) : '';

  return (
    <StackScreen
      title={receivable.number}
      headerActions={
        <>
          <IconButton
            icon="share-outline"
            label={t('billing.pdf.action')}
            onPress={() => router.push(`/receivables/${id}/pdf`)}
          />
          {isManager(member) && <ReceivableMenu receivable={receivable} />}
        </>
      }
      footer={
        isUnpaid && <Button label={t('billing.payment.record')} onPress={paymentSheet.open} />
      }
    >
      <RelatedWrites recordId={id} />
      <ReceivableSummary receivable={receivable} />
      {contract && daysOverdue > 0 && (
        <ReminderCard receivable={receivable} contract={contract} daysOverdue={daysOverdue} />
      )}
      {isUnpaid && <CustomerCreditNotice receivable={receivable} />}
      <FactGroup
        facts={[
          { label: t('billing.fields.purpose'), value: formatReceivablePurpose(receivable) },
          { label: t('billing.fields.issueDate'), value: formatDate(receivable.issueDate) },
          { label: t('billing.fields.dueDate'), value: formatDate(receivable.dueDate) },
          ...listDeductionFacts(receivable),
          {
            label: t('billing.fields.invoiceAmount'),
            value: formatMoney(receivable.amount, currency),
          },
          { label: t('billing.fields.paid'), value: formatIfPositive(receivable.paid) },
          { label: t('billing.fields.credited'), value: formatIfPositive(receivable.credited) },
          { label: t('billing.fields.balance'), value: formatMoney(balance, currency) },
        ]}
      />
      <SectionTitle title={t('billing.payment.title')} />
      <RecordGroup
        list={payments}
        renderRow={(payment) => <PaymentRow payment={payment} />}
        emptyState={<EmptySectionCard icon="cash-outline" message={t('billing.payment.none')} />}
      />
      <CreditNotesSection receivableId={id} />
      <ReceivableLinks receivable={receivable} />
      {paymentSheet.isOpen && (
        <PaymentSheet receivable={receivable} draftKey={draftKey} onClose={paymentSheet.close} />
      )}
    </StackScreen>
  );
}
