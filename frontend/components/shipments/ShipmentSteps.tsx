import { SHIPMENT_STATUSES, type ShipmentStatus } from '@tonnebook/shared/records/shipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StepDots from '../ui/StepDots';

type Props = { status: ShipmentStatus };

export default function ShipmentSteps({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StepDots
      labels={SHIPMENT_STATUSES.map((step) => t(`common.status.${step}`))}
      currentIndex={SHIPMENT_STATUSES.indexOf(status)}
    />
  );
}
