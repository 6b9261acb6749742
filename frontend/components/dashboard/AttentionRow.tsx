import type { RecordTypes } from '@tonnebook/shared/collections';
import type { AttentionCollection } from '@tonnebook/shared/dashboard/attention';
import { countDaysBetween } from '@tonnebook/shared/dates';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { IsoDate } from '@tonnebook/shared/values';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/useClock';
import { i18n } from '../../services/i18n';
import { openRecord } from '../../utils/navigation';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import DrillDownSheet from './DrillDownSheet';

const PRESENTATIONS: {
  [Name in AttentionCollection]: {
    icon: IconName;
    tone: Tone;
    formatPreview(record: RecordTypes[Name], today: IsoDate): string;
  };
} = {
  tasks: {
    icon: 'alarm-outline',
    tone: 'warning',
    formatPreview: (task) => [task.title, task.linkedLabel].filter(Boolean).join(' · '),
  },
  receivables: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    formatPreview: ({ customerName, dueDate }, today) =>
      i18n.t('dashboard.attention.receivables.preview', {
        name: customerName,
        count: countDaysBetween(dueDate, today),
      }),
  },
  quotations: {
    icon: 'hourglass-outline',
    tone: 'copper',
    formatPreview: ({ buyerName, validUntil }) =>
      i18n.t('dashboard.attention.quotations.preview', { name: buyerName, date: validUntil }),
  },
  customers: {
    icon: 'shield-checkmark-outline',
    tone: 'violet',
    formatPreview: (customer) => customer.company,
  },
  shipments: {
    icon: 'boat-outline',
    tone: 'info',
    formatPreview: ({ customerName, eta }) =>
      i18n.t('dashboard.attention.shipments.preview', { name: customerName, date: eta }),
  },
};

type Props<Name extends AttentionCollection> = { query: QueryDefinition<Name>; count: number };

/** Names the most urgent of `count` records. A single record opens directly. */
export default function AttentionRow<Name extends AttentionCollection>({
  query,
  count,
}: Props<Name>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const firstRecord = useRecords(query, { pageSize: 1 }).data?.[0];
  const { icon, tone, formatPreview } = PRESENTATIONS[query.collection];
  const collection: AttentionCollection = query.collection;
  const title = t(`dashboard.attention.${collection}.title`, { count });
  return (
    <>
      <ListRow
        title={title}
        subtitle={firstRecord && formatPreview(firstRecord, today)}
        leading={<IconCircle icon={icon} tone={tone} />}
        onPress={() =>
          count === 1 && firstRecord
            ? openRecord({ collection, id: firstRecord.id })
            : setIsOpen(true)
        }
      />
      {isOpen && (
        <DrillDownSheet
          title={title}
          explanation={t(`dashboard.attention.${collection}.explanation`)}
          query={query}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
