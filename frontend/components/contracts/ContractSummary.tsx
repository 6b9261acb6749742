import { formatMoney, formatPercent } from '@tonnebook/shared/format';
import { sumLineTonnes } from '@tonnebook/shared/pricing';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { formatContractDelivery, joinTextParts } from '../../services/deals/contractText';
import DealSummaryCard from '../deals/DealSummaryCard';
import ProgressRow from '../deals/ProgressRow';
import ContractBadge from './ContractBadge';

type Props = { contract: Contract };

export default function ContractSummary({ contract }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { currency, total, paid, shippedTonnes, terms } = contract;
  const totalTonnes = sumLineTonnes(contract.lines);
  const tolerance = `±${formatPercent(terms.tolerancePercent)}`;
  const details = joinTextParts([
    currency !== baseCurrency && formatMoney(contract.baseValue, baseCurrency),
    formatContractDelivery(terms),
  ]);
  return (
    <DealSummaryCard
      title={contract.customerName}
      badge={<ContractBadge contract={contract} />}
      amount={formatMoney(total, currency)}
      caption={
        details
          ? joinTextParts([details, tolerance])
          : t('contracts.detail.tolerance', { tolerance })
      }
    >
      <ProgressRow
        label={t('contracts.detail.shipped')}
        valueText={t('contracts.detail.shippedProgress', {
          shipped: shippedTonnes,
          total: totalTonnes,
        })}
        value={shippedTonnes}
        total={totalTonnes}
        tone="info"
      />
      <ProgressRow
        label={t('contracts.detail.paid')}
        valueText={formatMoney(paid, currency)}
        value={paid}
        total={total}
        tone="primary"
      />
    </DealSummaryCard>
  );
}
