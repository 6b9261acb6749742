import { canVoidReceivable } from '@tonnebook/shared/deals/receivables';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/data/useRecord';
import { useVoidReceivable } from '../../hooks/useReceivables';
import { useSheetState } from '../../hooks/useSheetState';
import OverflowMenu from '../layout/OverflowMenu';
import CreditNoteSheet from './CreditNoteSheet';

type Props = { receivable: Receivable };

/** A Manager's corrections to an issued invoice. */
export default function ReceivableMenu({ receivable }: Props): ReactElement {
  const { t } = useTranslation();
  const voidAction = useVoidReceivable(receivable);
  const shipment = useRecord('shipments', receivable.voidDate ? null : receivable.shipmentId).data;
  const draftKey = `creditNote:${receivable.shipmentId}`;
  const creditNoteSheet = useSheetState(draftKey);
  return (
    <>
      <OverflowMenu
        title={receivable.number}
        actions={[
          Boolean(shipment) && {
            label: t('billing.credit.issue'),
            icon: 'remove-circle-outline',
            onPress: creditNoteSheet.open,
          },
          canVoidReceivable(receivable) && {
            label: t('billing.manual.void'),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: voidAction.run,
          },
        ]}
      />
      {shipment && creditNoteSheet.isOpen && (
        <CreditNoteSheet shipment={shipment} draftKey={draftKey} onClose={creditNoteSheet.close} />
      )}
    </>
  );
}
