import type { ReactNode } from 'react';
import { useUnsentWrites } from '../../hooks/data/useQueuedWrites';
import { isRelatedWrite } from '../../services/writeQueue/writeRequests';
import QueuedWriteCard from './QueuedWriteCard';

type Props = { recordId: string };

/** For a detail screen: the unsent and rejected writes to the record and to its children. */
export default function RelatedWrites({ recordId }: Props): ReactNode {
  return useUnsentWrites((write) => isRelatedWrite(write, recordId)).map((write) => (
    <QueuedWriteCard key={write.operationId} write={write} />
  ));
}
