import { formatMoney, formatShortDate } from '@tonnebook/shared/format';
import type { CreditNote } from '@tonnebook/shared/records/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRecords } from '../../hooks/data/useRecords';
import { formatNumberAndTiming } from '../../services/deals/contractText';
import { getCreditReason } from '../../services/deals/invoiceDocuments';
import RecordGroup from '../data/RecordGroup';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import SectionTitle from '../ui/SectionTitle';

type Props = { receivableId: string };

/** The credit notes issued against a receivable, and where each has been applied. */
export default function CreditNotesSection({ receivableId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const notes = useRecords(
    {
      collection: 'creditNotes',
      filters: [['receivableId', '==', receivableId]],
      orderBy: [['date', 'desc']],
    },
    { pageSize: 10 },
  );
  if (!notes.data?.length) return null;

  function renderNote(note: CreditNote): ReactElement {
    const { currency } = note;
    const usages = note.allocations.map(({ amount, receivableNumber }) =>
      t('billing.credit.appliedTo', { currency, amount, number: receivableNumber }),
    );
    const remainder = note.hasUnappliedAmount
      ? [t('billing.credit.unapplied', { currency, amount: note.unappliedAmount })]
      : [];
    return (
      <>
        <ListRow
          title={getCreditReason(note)}
          subtitle={formatNumberAndTiming(note.number, formatShortDate(note.date))}
          value={formatMoney(note.amount, currency)}
          hasChevron
          onPress={() => router.push(`/credit-notes/${note.id}`)}
        />
        <AppText variant="caption" color="violet" isNumeric style={styles.usage}>
          {[...usages, ...remainder].join('\n')}
        </AppText>
      </>
    );
  }

  return (
    <>
      <SectionTitle title={t('billing.credit.notes')} />
      <RecordGroup list={notes} renderRow={renderNote} emptyState={null} />
    </>
  );
}

const styles = StyleSheet.create({ usage: { paddingBottom: SPACING.md } });
