import { useMutation } from '@tanstack/react-query';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { Decimal } from '@tonnebook/shared/values';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { useUnsentWrites } from './data/useQueuedWrites';
import { useIsOnline } from './useConnection';

interface Repricing {
  /** True once `quotation` holds the prices to print. */
  isSettled: boolean;
  /** The total before repricing; `undefined` when the server was not asked. */
  previousTotal: Decimal | undefined;
  error: unknown;
  retry(): void;
}

/**
 * Reprices a Draft once, when its PDF opens. It does not run again on reconnection, or ahead of
 * a queued write, because the buyer may already have the PDF with the stored prices.
 */
export function useQuotationRepricing({ id, status, version }: Quotation): Repricing {
  const { commands } = useServices();
  const { queryClient } = useSession().workspace;
  const isOnline = useIsOnline();
  const hasUnsentWrites = useUnsentWrites((write) => write.recordId === id).length > 0;
  const [isRequired] = useState(status === 'Draft' && isOnline && !hasUnsentWrites);
  const { mutate, data, error } = useMutation(
    {
      mutationFn: () => commands.executeCommand('repriceQuotation', { quotationId: id }),
      networkMode: 'always',
      gcTime: 0,
    },
    queryClient,
  );

  useEffect(() => {
    if (isRequired) mutate();
  }, [isRequired, mutate]);

  return {
    isSettled: !isRequired || (data !== undefined && version >= data.version),
    previousTotal: data?.previousTotal,
    error,
    retry: () => mutate(),
  };
}
