import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/data/queryState';
import { useIsOnline } from '../../hooks/useConnection';
import { getErrorMessage } from '../../services/errorMessages';
import EmptyState from '../ui/EmptyState';
import Notice from '../ui/Notice';
import Skeleton from '../ui/Skeleton';

type Props<Data> = {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
  skeleton?: ReactElement;
  /** For one section of a screen. */
  isCompact?: boolean;
};

/** Renders the loading, offline and error states of `query`, and `children` once it has data. */
export default function QueryView<Data>({
  query,
  children,
  skeleton,
  isCompact,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const retryAction = { label: t('common.retry'), onPress: query.retry };

  if (query.data !== undefined) {
    return (
      <>
        {Boolean(query.error) && isOnline && (
          <Notice message={t('common.refreshFailed')} action={retryAction} />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.notCached.title')}
        message={t('offline.notCached.message')}
        isCompact={isCompact}
      />
    );
  if (query.error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={retryAction}
        isCompact={isCompact}
      />
    );
  return skeleton ?? <Skeleton rowCount={isCompact ? 1 : 4} />;
}
