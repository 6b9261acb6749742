import type { LedgerEntry } from '@tonnebook/shared/deals/ledger';
import { formatDate, formatSignedAmount } from '@tonnebook/shared/format';
import { isManager } from '@tonnebook/shared/permissions';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { openRecord } from '../../utils/navigation';
import AppText from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

const ENTRY_ICONS: Record<LedgerEntry['kind'], { icon: IconName; tone: Tone }> = {
  Proforma: { icon: 'receipt-outline', tone: 'info' },
  Invoice: { icon: 'receipt-outline', tone: 'info' },
  Manual: { icon: 'receipt-outline', tone: 'info' },
  Void: { icon: 'ban-outline', tone: 'neutral' },
  Payment: { icon: 'cash-outline', tone: 'primary' },
  BankCharge: { icon: 'business-outline', tone: 'neutral' },
  Claim: { icon: 'remove-circle-outline', tone: 'violet' },
  UnusedAdvance: { icon: 'arrow-undo-outline', tone: 'violet' },
};

type Props = { entry: LedgerEntry };

/** Opens its receivable, unless that belongs to a contract of another trader. */
export default memo(function LedgerEntryRow({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const canOpen = isManager(member) || entry.traderId === member.id;
  return (
    <ListRow
      leading={<IconCircle {...ENTRY_ICONS[entry.kind]} size={32} />}
      title={t(`billing.ledger.kind.${entry.kind}`)}
      subtitle={`${entry.number}\n${formatDate(entry.date)}`}
      value={formatSignedAmount(entry.amount)}
      trailing={
        <AppText variant="small" color="muted" align="right" isNumeric>
          {t('billing.ledger.runningBalance', { amount: formatSignedAmount(entry.runningBalance) })}
        </AppText>
      }
      onPress={
        canOpen
          ? () => openRecord({ collection: 'receivables', id: entry.receivableId })
          : undefined
      }
    />
  );
});
