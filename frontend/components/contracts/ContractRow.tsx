import { formatMoney, formatShortDate } from '@tonnebook/shared/format';
import type { Contract } from '@tonnebook/shared/records/contract';
import { memo, type ReactElement } from 'react';
import { formatNumberAndTiming } from '../../services/deals/contractText';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import ListRow from '../ui/ListRow';
import ContractBadge from './ContractBadge';

type Props = { contract: Contract };

export default memo(function ContractRow({ contract }: Props): ReactElement {
  return (
    <ListRow
      title={contract.customerName}
      subtitle={formatNumberAndTiming(contract.number, formatShortDate(contract.contractDate))}
      value={formatMoney(contract.total, contract.currency)}
      trailing={
        <>
          <ContractBadge contract={contract} />
          <PendingBadge recordId={contract.id} />
        </>
      }
      onPress={() => openRecord({ collection: 'contracts', id: contract.id })}
    />
  );
});
