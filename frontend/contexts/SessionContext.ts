import { createContext } from 'react';
import type { Session, SessionController } from '../services/session/SessionController';
import { useRequiredContext } from './useRequiredContext';

export const SessionControllerContext = createContext<SessionController | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionController(): SessionController {
  return useRequiredContext(SessionControllerContext, 'SessionControllerContext');
}

/** Available on every screen under `app/(app)`. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
