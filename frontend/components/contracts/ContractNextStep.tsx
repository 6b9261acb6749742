import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { getRemainingTonnes, isContractClosed } from '@tonnebook/shared/deals/contractProgress';
import { getNextStatus } from '@tonnebook/shared/deals/shipmentStatus';
import { sumTonnes } from '@tonnebook/shared/money';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';

type Props = {
  contract: Contract;
  shipments?: readonly Shipment[];
  receivables?: readonly Receivable[];
};

/** The deal's next step: ship what is left, then deliver it, then collect the money. */
export default function ContractNextStep({
  contract,
  shipments,
  receivables,
}: Props): ReactElement {
  const { t } = useTranslation();

  function getNextStep(): { label: string; path: string } {
    const tonnes = sumTonnes(getRemainingTonnes(contract));
    if (!isContractClosed(contract) && isPositiveDecimal(tonnes)) {
      return {
        label: t('contracts.detail.addShipment', { tonnes }),
        path: `/contracts/${contract.id}/new-shipment`,
      };
    }
    const shipment = shipments?.find(getNextStatus);
    if (shipment) {
      return {
        label: t('contracts.detail.openShipment', { sequenceNumber: shipment.sequenceNumber }),
        path: `/shipments/${shipment.id}`,
      };
    }
    const receivable = receivables?.find(({ balance }) => isPositiveDecimal(balance));
    if (receivable) {
      return {
        label: t('contracts.detail.collect', { number: receivable.number }),
        path: `/receivables/${receivable.id}`,
      };
    }
    return { label: t('contracts.detail.viewPdf'), path: `/contracts/${contract.id}/pdf` };
  }

  const { label, path } = getNextStep();
  return <Button label={label} onPress={() => router.push(path)} />;
}
