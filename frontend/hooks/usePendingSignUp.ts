import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { readPendingSignUp, type PendingSignUp } from '../services/session/accounts';

/** `undefined` while storage is read, and `null` when no sign-up was interrupted. */
export function usePendingSignUp(): PendingSignUp | null | undefined {
  const { storage } = useServices();
  const [pendingSignUp, setPendingSignUp] = useState<PendingSignUp | null>();
  useEffect(() => void readPendingSignUp(storage).then(setPendingSignUp), [storage]);
  return pendingSignUp;
}
