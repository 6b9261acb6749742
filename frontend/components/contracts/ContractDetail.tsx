import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import type { Contract } from '@tonnebook/shared/records/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/data/useRecords';
import QueryView from '../data/QueryView';
import EmptySectionCard from '../deals/EmptySectionCard';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import ShipmentCard from '../shipments/ShipmentCard';
import LinkedTasksSection from '../tasks/LinkedTasksSection';
import LineList from '../trade/LineList';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import Notice from '../ui/Notice';
import SectionTitle from '../ui/SectionTitle';
import ContractMenu from './ContractMenu';
import ContractNextStep from './ContractNextStep';
import ContractReceivables from './ContractReceivables';
import ContractSummary from './ContractSummary';
import ContractTermsSection from './ContractTermsSection';
import KycWarning from './KycWarning';

const LIST_OPTIONS = { pageSize: 10 };

type Props = { contract: Contract };

export default function ContractDetail({ contract }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, number, status, currency, undeductedAdvance } = contract;
  const filters = [['contractId', '==', id]] as const;
  const shipments = useRecords(
    { collection: 'shipments', filters, orderBy: [['sequenceNumber', 'asc']] },
    LIST_OPTIONS,
  );
  const receivables = useRecords(
    { collection: 'receivables', filters, orderBy: [['createdAt', 'asc']] },
    LIST_OPTIONS,
  );

  return (
    <StackScreen
      title={number}
      headerActions={
        <>
          <IconButton
            icon="share-outline"
            label={t('contracts.pdf.action')}
            onPress={() => router.push(`/contracts/${id}/pdf`)}
          />
          <ContractMenu contract={contract} />
        </>
      }
      footer={
        <ContractNextStep
          contract={contract}
          shipments={shipments.data}
          receivables={receivables.data}
        />
      }
    >
      <RelatedWrites recordId={id} />
      <ContractSummary contract={contract} />
      {(status === 'Open' || status === 'InShipment') && (
        <KycWarning buyerId={contract.customerId} />
      )}
      {status === 'Completed' && isPositiveDecimal(undeductedAdvance) && (
        <Notice
          message={t('contracts.detail.unusedAdvance', { currency, amount: undeductedAdvance })}
        />
      )}

      <SectionTitle title={t('navigation.deals.shipments')} />
      <QueryView query={shipments} isCompact>
        {(records) =>
          records.length === 0 ? (
            <EmptySectionCard icon="boat-outline" message={t('contracts.detail.noShipments')} />
          ) : (
            records.map((shipment) => <ShipmentCard key={shipment.id} shipment={shipment} />)
          )
        }
      </QueryView>
      {shipments.hasMore && (
        <Button
          label={t('common.showMore')}
          variant="text"
          isCompact
          onPress={shipments.loadMore}
        />
      )}

      <ContractReceivables contract={contract} receivables={receivables} />
      <SectionTitle title={t('contracts.detail.material')} />
      <LineList lines={contract.lines} currency={currency} />
      <ContractTermsSection contract={contract} />
      <LinkedTasksSection
        link={{ type: 'Contract', id, label: number }}
        ownerId={contract.traderId}
      />
    </StackScreen>
  );
}
