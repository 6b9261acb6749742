import { getPayoutId } from '@tonnebook/shared/commission/months';
import type { TraderCommission } from '@tonnebook/shared/commission/report';
import { isManager } from '@tonnebook/shared/permissions';
import type { IsoMonth } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { requestConfirmation } from '../../services/confirmation';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import RelatedWrites from '../offline/RelatedWrites';
import Notice from '../ui/Notice';

type Props = { month: IsoMonth; trader: TraderCommission };

/** The trader's recorded payout, which a Manager can remove, and any unsent change to it. */
export default function PayoutNotice({ month, trader }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const submitWrite = useSubmitWrite();
  const { payout, traderName: name } = trader;
  const payoutId = getPayoutId(month, trader.traderId);

  const removeAction = useAction(async () => {
    await requestConfirmation({
      title: t('reports.commission.payout.removeTitle', { name }),
      message: t('reports.commission.payout.removeMessage', { month }),
      confirmLabel: t('reports.commission.payout.removeConfirm'),
      isDestructive: true,
    });
    const label = t('reports.commission.payout.removeLabel', { name, month });
    await submitWrite(
      buildCommandWrite(
        { collection: 'commissionPayouts', recordId: payoutId, label },
        'deleteCommissionPayout',
        { payoutId },
      ),
      t('reports.commission.payout.removed'),
    );
  });

  return (
    <>
      {payout && (
        <Notice
          tone="primary"
          message={[t('reports.commission.payout.summary', { date: payout.date }), payout.reference]
            .filter(Boolean)
            .join(' · ')}
          action={
            isManager(member)
              ? { label: t('reports.commission.payout.remove'), onPress: removeAction.run }
              : undefined
          }
        />
      )}
      <RelatedWrites recordId={payoutId} />
    </>
  );
}
