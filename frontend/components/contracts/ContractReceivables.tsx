import { isManager } from '@tonnebook/shared/permissions';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { RecordListState } from '../../hooks/data/useRecords';
import { useSheetState } from '../../hooks/useSheetState';
import RecordGroup from '../data/RecordGroup';
import EmptySectionCard from '../deals/EmptySectionCard';
import ManualReceivableSheet from '../receivables/ManualReceivableSheet';
import ReceivableRow from '../receivables/ReceivableRow';
import SectionTitle from '../ui/SectionTitle';

type Props = { contract: Contract; receivables: RecordListState<Receivable> };

export default function ContractReceivables({ contract, receivables }: Props): ReactElement {
  const { t } = useTranslation();
  const canAddInvoice = isManager(useSession().member) && contract.status !== 'Cancelled';
  const draftKey = `receivable:new:${contract.id}`;
  const sheet = useSheetState(draftKey);
  return (
    <>
      <SectionTitle
        title={t('navigation.deals.receivables')}
        action={canAddInvoice ? { label: t('billing.manual.add'), onPress: sheet.open } : undefined}
      />
      <RecordGroup
        list={receivables}
        renderRow={(receivable) => <ReceivableRow receivable={receivable} isWithinContract />}
        emptyState={
          <EmptySectionCard icon="receipt-outline" message={t('contracts.detail.noReceivables')} />
        }
      />
      {sheet.isOpen && (
        <ManualReceivableSheet contract={contract} draftKey={draftKey} onClose={sheet.close} />
      )}
    </>
  );
}
