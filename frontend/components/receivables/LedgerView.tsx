import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { getNetBalance, type CurrencyLedger } from '@tonnebook/shared/deals/ledger';
import {
  formatAmount,
  formatDate,
  formatMoney,
  formatSignedAmount,
} from '@tonnebook/shared/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import HeadlineAmount from '../ui/HeadlineAmount';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import StatRow from '../ui/StatRow';
import LedgerEntryRow from './LedgerEntryRow';

const PAGE_SIZE = 40;
const BALANCE_FIELDS = ['outstanding', 'overdue', 'credit'] as const;

type Props = { ledger: CurrencyLedger; company: string };

/** A customer's account in one currency, newest entry first. */
export default function LedgerView({ ledger, company }: Props): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { currency, entries, fromDate, openingBalance } = ledger;
  const hasMore = entries.length > visibleCount;
  const { amount, isInCredit } = getNetBalance(ledger);
  const shownFields = BALANCE_FIELDS.filter(
    (field) => field !== 'credit' || isPositiveDecimal(ledger.credit),
  );
  return (
    <>
      <Card>
        <Column>
          <AppText variant="caption" color="muted">
            {t(isInCredit ? 'billing.ledger.inCredit' : 'billing.ledger.owed', { company })}
          </AppText>
          <HeadlineAmount text={formatMoney(amount, currency)} />
        </Column>
        <StatRow
          stats={shownFields.map((field) => ({
            label: t(`billing.ledger.${field}`),
            value: formatAmount(ledger[field]),
          }))}
        />
      </Card>
      <SectionTitle title={t('billing.ledger.entries', { currency })} />
      <RowGroup>
        {entries
          .slice(-visibleCount)
          .reverse()
          .map((entry) => (
            <LedgerEntryRow key={`${entry.kind}:${entry.recordId}`} entry={entry} />
          ))}
        {fromDate && !hasMore && (
          <ListRow
            leading={<IconCircle icon="time-outline" tone="neutral" size={32} />}
            title={t('billing.ledger.openingBalance')}
            subtitle={formatDate(fromDate)}
            value={formatSignedAmount(openingBalance)}
          />
        )}
      </RowGroup>
      {hasMore && (
        <Button
          label={t('common.showMore')}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
