import {
  assertToleranceAllowed,
  buildCargo,
  findToleranceExcess,
} from '@tonnebook/shared/deals/shipmentCargo';
import { buildShipmentDefaults } from '@tonnebook/shared/deals/shipmentDraft';
import { shipmentInputSchema, type ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import { hasReachedStatus } from '@tonnebook/shared/deals/shipmentStatus';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import type { Submission } from '../../hooks/forms/useDraftForm';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { buildShipmentTarget } from '../../hooks/useShipments';
import { requestConfirmation } from '../../services/confirmation';
import { formatContractDelivery, joinTextParts } from '../../services/deals/contractText';
import { buildCommandWrite, type WriteRequest } from '../../services/writeQueue/writeRequests';
import { goBack } from '../../utils/navigation';
import DateField from '../form/DateField';
import FieldRow from '../form/FieldRow';
import FormScreen from '../form/FormScreen';
import TextField from '../form/TextField';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import CargoFields from './CargoFields';
import CargoTotal from './CargoTotal';

type Props = {
  contract: Contract;
  /** The shipment to edit. Without it, the form adds one to `contract`. */
  shipment?: Shipment;
};

export default function ShipmentForm({ contract, shipment }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const title = t(shipment ? 'shipments.form.editTitle' : 'shipments.form.newTitle');
  const areTonnesFrozen = shipment !== undefined && hasReachedStatus(shipment, 'Shipped');

  async function confirmTolerance(input: ShipmentInput): Promise<void> {
    const { lines } = buildCargo(contract, input);
    assertToleranceAllowed(member, contract, lines, shipment?.lines);
    const excess = findToleranceExcess(contract, lines, shipment?.lines);
    if (!excess) return;
    await requestConfirmation({
      title: t('shipments.form.toleranceTitle'),
      message: t('shipments.form.toleranceMessage', excess),
      confirmLabel: t('shipments.form.toleranceAction'),
    });
  }

  async function buildWrite({
    values,
    newRecordId,
    version,
  }: Submission<ShipmentInput>): Promise<WriteRequest> {
    if (!areTonnesFrozen) await confirmTolerance(values);
    if (shipment) {
      return buildCommandWrite(buildShipmentTarget(shipment, title), 'updateShipment', {
        shipmentId: shipment.id,
        version,
        shipment: values,
      });
    }
    return buildCommandWrite(
      {
        collection: 'shipments',
        recordId: newRecordId,
        parentIds: [contract.id],
        label: joinTextParts([title, contract.number]),
      },
      'createShipment',
      { shipmentId: newRecordId, contractId: contract.id, shipment: values },
    );
  }

  const form = useQueuedForm({
    draftKey: `shipment:${shipment?.id ?? `new:${contract.id}`}`,
    schema: shipmentInputSchema,
    defaultValues: buildShipmentDefaults(contract, shipment),
    version: shipment?.version,
    buildWrite,
    successMessage: t('shipments.form.saved'),
    onSaved: goBack,
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('shipments.form.save')}
      summary={<CargoTotal control={control} contract={contract} />}
    >
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="briefcase-outline" tone="primary" />}
          title={contract.customerName}
          subtitle={joinTextParts([contract.number, formatContractDelivery(contract.terms)])}
        />
      </RowGroup>
      {areTonnesFrozen && (
        <Notice tone="info" icon="lock-closed-outline" message={t('shipments.form.tonnesFrozen')} />
      )}
      <CargoFields methods={form.methods} contract={contract} areTonnesFrozen={areTonnesFrozen} />
      <SectionTitle title={t('shipments.fields.voyage')} />
      <FieldRow>
        <TextField
          control={control}
          name="vessel"
          label={t('shipments.fields.vessel')}
          kind="name"
        />
        <TextField
          control={control}
          name="blNumber"
          label={t('shipments.fields.blNumber')}
          kind="code"
        />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="etd" label={t('shipments.fields.etd')} isClearable />
        <DateField control={control} name="eta" label={t('shipments.fields.eta')} isClearable />
      </FieldRow>
    </FormScreen>
  );
}
