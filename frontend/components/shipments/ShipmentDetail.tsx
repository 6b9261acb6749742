import { convertToQuoteLines } from '@tonnebook/shared/deals/shipmentCargo';
import {
  countDaysLate,
  DATED_STATUSES,
  getNextStatus,
  isShipmentCancelled,
  STATUS_DATE_FIELDS,
} from '@tonnebook/shared/deals/shipmentStatus';
import { formatDate, formatMoney, formatTonnes } from '@tonnebook/shared/format';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/data/useRecord';
import { useToday } from '../../hooks/useClock';
import { joinTextParts } from '../../services/deals/contractText';
import { listVoyageFacts } from '../../services/deals/shipmentText';
import { openRecord } from '../../utils/navigation';
import DealSummaryCard from '../deals/DealSummaryCard';
import EmptySectionCard from '../deals/EmptySectionCard';
import FactGroup from '../deals/FactGroup';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import CreditNotesSection from '../receivables/CreditNotesSection';
import ReceivableRow from '../receivables/ReceivableRow';
import LineList from '../trade/LineList';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import ContainerList from './ContainerList';
import ShipmentBadge from './ShipmentBadge';
import ShipmentMenu from './ShipmentMenu';
import ShipmentStatusButton from './ShipmentStatusButton';
import ShipmentSteps from './ShipmentSteps';

type Props = { shipment: Shipment };

export default function ShipmentDetail({ shipment }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, sequenceNumber, containers, currency, receivableId } = shipment;
  const invoice = useRecord('receivables', receivableId).data;
  const daysLate = countDaysLate(shipment, useToday());
  const isCancelled = isShipmentCancelled(shipment);
  const voyageFacts = [
    ...listVoyageFacts(shipment),
    ...DATED_STATUSES.map((status) => {
      const date = shipment[STATUS_DATE_FIELDS[status]];
      return { label: t(`shipments.advance.${status}.date`), value: date ? formatDate(date) : '' };
    }),
  ];

  function renderNextStep(): ReactNode {
    const nextStatus = getNextStatus(shipment);
    if (nextStatus)
      return <ShipmentStatusButton key={nextStatus} shipment={shipment} status={nextStatus} />;
    if (!receivableId) return null;
    return (
      <Button
        label={t('shipments.detail.openInvoice')}
        onPress={() => openRecord({ collection: 'receivables', id: receivableId })}
      />
    );
  }

  return (
    <StackScreen
      title={t('shipments.numbered', { sequenceNumber })}
      headerActions={
        <>
          <IconButton
            icon="share-outline"
            label={t('shipments.packingList.action')}
            onPress={() => router.push(`/shipments/${id}/packing-list`)}
          />
          <ShipmentMenu shipment={shipment} />
        </>
      }
      footer={renderNextStep()}
    >
      <RelatedWrites recordId={id} />
      <DealSummaryCard
        title={shipment.customerName}
        badge={<ShipmentBadge shipment={shipment} />}
        amount={formatTonnes(shipment.tonnes)}
        caption={joinTextParts([
          containers > 0 && t('shipments.containerCount', { count: containers }),
          formatMoney(shipment.value, currency),
        ])}
      >
        {!isCancelled && <ShipmentSteps status={shipment.status} />}
      </DealSummaryCard>
      {isCancelled && <Notice tone="neutral" message={t('shipments.detail.cancelled')} />}
      {daysLate > 0 && (
        <Notice
          icon="time-outline"
          message={t('shipments.arrival.lateNotice', { count: daysLate })}
        />
      )}

      <SectionTitle
        title={t('shipments.fields.voyage')}
        action={
          isCancelled
            ? undefined
            : { label: t('common.edit'), onPress: () => router.push(`/shipments/${id}/edit`) }
        }
      />
      {voyageFacts.some((fact) => fact.value) ? (
        <FactGroup facts={voyageFacts} />
      ) : (
        <EmptySectionCard icon="boat-outline" message={t('shipments.detail.noVoyage')} />
      )}

      <SectionTitle title={t('contracts.detail.material')} />
      <LineList lines={convertToQuoteLines(shipment.lines)} currency={currency} />
      <ContainerList shipment={shipment} />

      <SectionTitle title={t('shipments.detail.documents')} />
      <RowGroup>
        <ListRow
          title={t('contracts.contract')}
          subtitle={shipment.contractNumber}
          onPress={() => openRecord({ collection: 'contracts', id: shipment.contractId })}
        />
        {invoice && <ReceivableRow receivable={invoice} isWithinContract />}
      </RowGroup>
      {receivableId !== null && <CreditNotesSection receivableId={receivableId} />}
    </StackScreen>
  );
}
