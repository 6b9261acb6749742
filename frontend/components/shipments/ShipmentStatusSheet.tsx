import type { DatedStatus } from '@tonnebook/shared/deals/shipmentStatus';
import { dateSchema } from '@tonnebook/shared/fieldSchemas';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useToday } from '../../hooks/useClock';
import { useFutureDateConfirmation } from '../../hooks/useFutureDateConfirmation';
import { buildShipmentTarget } from '../../hooks/useShipments';
import { formatCargo } from '../../services/deals/shipmentText';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import DateField from '../form/DateField';
import FormSheet from '../form/FormSheet';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import RowGroup from '../ui/RowGroup';

const statusFormSchema = z.object({ date: dateSchema });

type Props = { shipment: Shipment; status: DatedStatus; draftKey: string; onClose(): void };

export default function ShipmentStatusSheet({
  shipment,
  status,
  draftKey,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const confirmFutureDate = useFutureDateConfirmation();
  const { id: shipmentId, tonnes, currency, value } = shipment;
  const action = t(`shipments.advance.${status}.action`);
  const form = useQueuedForm({
    draftKey,
    schema: statusFormSchema,
    defaultValues: { date: useToday() },
    errorFields: { 'date-before-contract': 'date' },
    async buildWrite({ values: { date } }) {
      await confirmFutureDate(date);
      return buildCommandWrite(buildShipmentTarget(shipment, action), 'advanceShipmentStatus', {
        shipmentId,
        status,
        date,
      });
    },
    successMessage: t(`shipments.advance.${status}.done`),
    onSaved: onClose,
  });

  return (
    <FormSheet title={action} form={form} submitLabel={action} onClose={onClose}>
      <RowGroup>
        <ListRow title={shipment.customerName} subtitle={formatCargo(shipment)} />
      </RowGroup>
      <DateField control={form.control} name="date" label={t(`shipments.advance.${status}.date`)} />
      {status === 'Shipped' && (
        <Notice
          tone="info"
          icon="receipt-outline"
          message={t('shipments.invoiceNotice', { tonnes, currency, value })}
        />
      )}
    </FormSheet>
  );
}
