import { isPositiveDecimal, ZERO_AMOUNT } from '@tonnebook/shared/deals/amounts';
import { buildUnappliedCreditQuery } from '@tonnebook/shared/deals/credit';
import { sumMoney } from '@tonnebook/shared/money';
import { isManager } from '@tonnebook/shared/permissions';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useRecords } from '../../hooks/data/useRecords';
import { useSheetState } from '../../hooks/useSheetState';
import Notice from '../ui/Notice';
import ApplyCreditSheet from './ApplyCreditSheet';

type Props = { receivable: Receivable };

/** Offers the customer's credit in the currency of an unpaid `receivable`. */
export default function CustomerCreditNotice({ receivable }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useSession();
  const { id, customerId, currency } = receivable;
  const draftKey = `applyCredit:${id}`;
  const sheet = useSheetState(draftKey);
  const notes = useRecords(buildUnappliedCreditQuery(customerId, currency)).data;
  const amount = notes ? sumMoney(notes.map((note) => note.unappliedAmount)) : ZERO_AMOUNT;
  if (!isPositiveDecimal(amount)) return null;
  if (!isManager(member))
    return (
      <Notice
        tone="info"
        icon="wallet-outline"
        message={t('billing.credit.availableForManager', { currency, amount })}
      />
    );
  return (
    <>
      <Notice
        tone="info"
        icon="wallet-outline"
        message={t('billing.credit.available', { currency, amount })}
        action={{ label: t('billing.credit.apply'), onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <ApplyCreditSheet
          receivable={receivable}
          credit={amount}
          draftKey={draftKey}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
