import {
  calculateNetKg,
  formatKilograms,
  USUAL_MAX_NET_KG,
} from '@tonnebook/shared/deals/shipmentCargo';
import { hasValidWeights, type ShipmentInput } from '@tonnebook/shared/deals/shipmentInput';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';

type Props = { control: Control<ShipmentInput>; index: number };

export default function ContainerNetWeight({ control, index }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [grossKg, tareKg] = useWatch({
    control,
    name: [`containerRows.${index}.grossKg`, `containerRows.${index}.tareKg`],
  });
  if (!hasValidWeights({ grossKg, tareKg })) return null;
  const netKg = calculateNetKg({ grossKg, tareKg });
  const weight = formatKilograms(netKg);
  return netKg > USUAL_MAX_NET_KG ? (
    <Notice message={t('shipments.container.heavyLoad', { weight })} />
  ) : (
    <Notice
      tone="primary"
      icon="scale-outline"
      message={t('shipments.container.netValue', { weight })}
    />
  );
}
