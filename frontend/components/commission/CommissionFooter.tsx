import { isAwaitingPayout, type CommissionSummary } from '@tonnebook/shared/commission/report';
import { isManager } from '@tonnebook/shared/permissions';
import type { ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import Row from '../ui/Row';
import CommissionExportButton from './CommissionExportButton';
import PayoutButton from './PayoutButton';

type Props = { summary: CommissionSummary; traderId?: string; lockButton?: ReactElement };

/** Export, and for a Manager the month's next step: the lock, then the payouts. */
export default function CommissionFooter({ summary, traderId, lockButton }: Props): ReactElement {
  const { month, state, traders } = summary;
  const unpaidTraders = traders.filter((trader) => isAwaitingPayout(trader, state));
  const managerButton =
    unpaidTraders.length > 0 ? (
      <PayoutButton month={month} unpaidTraders={unpaidTraders} />
    ) : (
      lockButton
    );
  const primaryButton = isManager(useSession().member) && managerButton;
  return (
    <Row>
      <CommissionExportButton traderId={traderId} isFlexible={!primaryButton} />
      {primaryButton}
    </Row>
  );
}
