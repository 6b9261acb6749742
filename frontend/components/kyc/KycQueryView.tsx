import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/data/queryState';
import { useIsOnline } from '../../hooks/useConnection';
import QueryView from '../data/QueryView';
import EmptyState from '../ui/EmptyState';

type Props<Data> = { query: QueryState<Data>; children(data: Data): ReactNode };

/** A `QueryView` whose offline state explains that KYC data is never kept on the phone. */
export default function KycQueryView<Data>({ query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline || query.data !== undefined) return <QueryView query={query}>{children}</QueryView>;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('portal.kyc.offline.title')}
      message={t('portal.kyc.offline.message')}
    />
  );
}
