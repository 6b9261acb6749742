import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../contexts/SessionContext';
import type { QueuedWrite } from '../../services/writeQueue/writeRequests';

/** Re-renders only when the selected writes change. */
export function useQueuedWrites(
  selectWrites: (writes: QueuedWrite[]) => QueuedWrite[],
): QueuedWrite[] {
  return useStore(
    useSession().workspace.writeQueue.store,
    useShallow((state) => selectWrites(state.writes)),
  );
}

/** The writes to show as waiting or rejected. One whose form still shows a spinner is left out. */
export function useUnsentWrites(
  isIncluded: (write: QueuedWrite) => boolean = () => true,
): QueuedWrite[] {
  return useStore(
    useSession().workspace.writeQueue.store,
    useShallow(({ writes, awaitedOperationIds }) =>
      writes.filter(
        (write) => !awaitedOperationIds.includes(write.operationId) && isIncluded(write),
      ),
    ),
  );
}
