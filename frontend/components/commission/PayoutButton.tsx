import type { TraderCommission } from '@tonnebook/shared/commission/report';
import { formatMoney } from '@tonnebook/shared/format';
import type { IsoMonth } from '@tonnebook/shared/values';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useEditedDraftKey, useSheetState } from '../../hooks/useSheetState';
import Button from '../ui/Button';
import PickerSheet from '../ui/PickerSheet';
import PayoutSheet, { getPayoutDraftKey } from './PayoutSheet';

type Props = { month: IsoMonth; unpaidTraders: readonly TraderCommission[] };

/** Opens the payout form, after asking for the trader if several are unpaid. */
export default function PayoutButton({ month, unpaidTraders }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const picker = useSheetState();
  const [openDraftKey, setOpenDraftKey] = useState(useEditedDraftKey());
  const selectedTrader = unpaidTraders.find(
    ({ traderId }) => getPayoutDraftKey(month, traderId) === openDraftKey,
  );

  function openForm(traderId: string): void {
    setOpenDraftKey(getPayoutDraftKey(month, traderId));
  }

  function handlePress(): void {
    const [firstTrader] = unpaidTraders;
    if (firstTrader && unpaidTraders.length === 1) openForm(firstTrader.traderId);
    else picker.open();
  }

  return (
    <>
      <Button
        label={t('reports.commission.payout.record')}
        icon="cash-outline"
        isFlexible
        onPress={handlePress}
      />
      {picker.isOpen && (
        <PickerSheet
          title={t('reports.commission.payout.chooseTrader')}
          options={unpaidTraders.map(({ traderId, traderName, payable }) => ({
            value: traderId,
            label: traderName,
            description: formatMoney(payable, baseCurrency),
          }))}
          selectedValues={[]}
          onSelect={openForm}
          onClose={picker.close}
        />
      )}
      {selectedTrader && (
        <PayoutSheet
          month={month}
          trader={selectedTrader}
          onClose={() => setOpenDraftKey(undefined)}
        />
      )}
    </>
  );
}
