import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';
import { isRelatedWrite } from '../../services/writeQueue/writeRequests';
import Badge from '../ui/Badge';

type Props = { recordId: string };

/** Marks a row whose record has an unsent or rejected write. Otherwise it renders nothing. */
export default function PendingBadge({ recordId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const writes = useUnsentWrites((write) => isRelatedWrite(write, recordId));
  if (writes.length === 0) return null;
  return writes.some((write) => write.rejection) ? (
    <Badge label={t('offline.rejected')} tone="danger" />
  ) : (
    <Badge label={t('offline.waiting')} tone="warning" />
  );
}
