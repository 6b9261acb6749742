import type { AttentionCollection } from '@tonnebook/shared/dashboard/attention';
import { isManager } from '@tonnebook/shared/permissions';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useAttention } from '../../hooks/useDashboard';
import QueryView from '../data/QueryView';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import AttentionRow from './AttentionRow';

const TRADER_COLLECTIONS: AttentionCollection[] = [
  'receivables',
  'tasks',
  'quotations',
  'shipments',
];
// Only Managers and Admins review KYC.
const MANAGER_COLLECTIONS: AttentionCollection[] = [...TRADER_COLLECTIONS, 'customers'];

type Props = { traderId: string | undefined };

export default function AttentionSection({ traderId }: Props): ReactElement {
  const { t } = useTranslation();
  const { queries, counts } = useAttention(traderId);
  const collections = isManager(useSession().member) ? MANAGER_COLLECTIONS : TRADER_COLLECTIONS;
  return (
    <>
      <SectionTitle title={t('dashboard.attention.title')} />
      <QueryView query={counts} isCompact>
        {(aggregates) => {
          const dueCollections = collections.filter(
            (collection) => aggregates[collection].count > 0,
          );
          return (
            <RowGroup>
              {dueCollections.map((collection) => (
                <AttentionRow<AttentionCollection>
                  key={collection}
                  query={queries[collection] as QueryDefinition<AttentionCollection>}
                  count={aggregates[collection].count}
                />
              ))}
              {dueCollections.length === 0 && (
                <ListRow
                  title={t('dashboard.attention.allClear.title')}
                  subtitle={t('dashboard.attention.allClear.subtitle')}
                  leading={<IconCircle icon="checkmark-done-outline" tone="primary" />}
                />
              )}
            </RowGroup>
          );
        }}
      </QueryView>
    </>
  );
}
