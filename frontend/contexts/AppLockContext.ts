import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface AppLockPreference {
  /** `undefined` while storage is read. */
  isEnabled: boolean | undefined;
  /** Enabling takes effect only after a successful biometric check. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export const AppLockContext = createContext<AppLockPreference | null>(null);

export function useAppLockPreference(): AppLockPreference {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}
