import { previewCargo } from '@tonnebook/shared/deals/shipmentDraft';
import type { ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import { formatMoney, formatTonnes } from '@tonnebook/shared/format';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import AppText from '../ui/AppText';

type Props = { control: Control<ShipmentInput>; contract: Contract };

/** The running tonnes and value, for the form's `summary`. */
export default function CargoTotal({ control, contract }: Props): ReactElement {
  const [lineTonnes, containerRows] = useWatch({ control, name: ['lineTonnes', 'containerRows'] });
  const { tonnes, value } = previewCargo(contract, { lineTonnes, containerRows });
  return (
    <>
      <AppText variant="small" color="muted" isNumeric>
        {formatMoney(value, contract.currency)}
      </AppText>
      <AppText variant="heading" isNumeric>
        {formatTonnes(tonnes)}
      </AppText>
    </>
  );
}
