import type { DatedStatus } from '@tonnebook/shared/deals/shipmentStatus';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';
import { useSheetState } from '../../hooks/useSheetState';
import Button from '../ui/Button';
import ShipmentStatusSheet from './ShipmentStatusSheet';

type Props = { shipment: Shipment; status: DatedStatus; isInCard?: boolean };

/** Moves `shipment` to `status`. Give it `key={status}`, because its form is fixed while mounted. */
export default function ShipmentStatusButton({ shipment, status, isInCard }: Props): ReactElement {
  const { t } = useTranslation();
  const draftKey = `shipment:${shipment.id}:${status}`;
  const sheet = useSheetState(draftKey);
  const waitingWrites = useUnsentWrites(
    (write) => write.form?.draftKey === draftKey && !write.rejection,
  );
  return (
    <>
      <Button
        label={t(`shipments.advance.${status}.action`)}
        variant={isInCard ? 'secondary' : 'primary'}
        isCompact={isInCard}
        isDisabled={waitingWrites.length > 0}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ShipmentStatusSheet
          shipment={shipment}
          status={status}
          draftKey={draftKey}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
