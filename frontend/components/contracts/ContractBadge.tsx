import type { Contract } from '@tonnebook/shared/records/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';
import StatusBadge from '../ui/StatusBadge';

type Props = { contract: Contract };

export default function ContractBadge({ contract }: Props): ReactElement {
  const { t } = useTranslation();
  return contract.isClosedShort ? (
    <Badge label={t('contracts.closedShort')} tone="copper" />
  ) : (
    <StatusBadge status={contract.status} />
  );
}
