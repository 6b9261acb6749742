import { countDaysLate, getNextStatus } from '@tonnebook/shared/deals/shipmentStatus';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '../../constants/statusTones';
import { SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { joinTextParts } from '../../services/deals/contractText';
import { formatArrival, formatCargo } from '../../services/deals/shipmentText';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import Card from '../ui/Card';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import ShipmentStatusButton from './ShipmentStatusButton';
import ShipmentSteps from './ShipmentSteps';

type Props = { shipment: Shipment };

/** A shipment on its contract's screen. One that has no next status shrinks to a row. */
export default memo(function ShipmentCard({ shipment }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { id, status, blNumber } = shipment;
  const nextStatus = getNextStatus(shipment);
  return (
    <Card style={nextStatus ? styles.card : styles.rowCard}>
      <ListRow
        leading={
          <IconCircle
            icon={status === 'Delivered' ? 'checkmark-done-outline' : 'boat-outline'}
            tone={STATUS_TONES[status]}
          />
        }
        title={formatCargo(shipment)}
        subtitle={joinTextParts([
          blNumber && t('shipments.billOfLading', { blNumber }),
          formatArrival(shipment, today),
        ])}
        subtitleColor={countDaysLate(shipment, today) > 0 ? 'danger' : 'muted'}
        trailing={<PendingBadge recordId={id} />}
        onPress={() => openRecord({ collection: 'shipments', id })}
      />
      {nextStatus && (
        <>
          <ShipmentSteps status={status} />
          <ShipmentStatusButton key={nextStatus} shipment={shipment} status={nextStatus} isInCard />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  rowCard: { paddingVertical: SPACING.xs },
});
