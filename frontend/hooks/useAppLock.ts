import { MINUTE_MS } from '@tonnebook/shared/dates';
import type { Instant } from '@tonnebook/shared/values';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { AppLockPreference } from '../contexts/AppLockContext';
import { useServices } from '../contexts/ServicesContext';
import { useSessionController } from '../contexts/SessionContext';
import { verifyDeviceOwner } from '../services/biometrics';
import { useAction, type Action } from './useAction';
import { useLatestRef } from './useLatestRef';

const PREFERENCE_KEY = 'isAppLockEnabled';
/** Long enough to copy a one-time code from the mail app. */
const BACKGROUND_TIMEOUT_MS = MINUTE_MS;

interface AppLockState {
  preference: AppLockPreference;
  isLocked: boolean;
  /** Also true in the app switcher, and until the preference has been read. */
  isContentHidden: boolean;
  unlockAction: Action<[]>;
}

/** Locks a restored session, and one that was in the background for `BACKGROUND_TIMEOUT_MS`. */
export function useAppLock(): AppLockState {
  const { storage } = useServices();
  const hasSession = useStore(useSessionController().store, (state) => state.session !== null);
  const [isEnabled, setIsEnabled] = useState<boolean>();
  const [isVerified, setIsVerified] = useState(false);
  const [isForeground, setIsForeground] = useState(true);
  // The next session starts with a password, which verifies the user.
  if (!hasSession && !isVerified) setIsVerified(true);
  const isLocked = hasSession && isEnabled === true && !isVerified;

  useEffect(() => {
    void storage.getItem(PREFERENCE_KEY).then((stored) => setIsEnabled(stored === 'true'));
  }, [storage]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let backgroundedAt: Instant | undefined;
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsForeground(appState === 'active');
      if (appState === 'background') backgroundedAt ??= Date.now();
      if (appState !== 'active' || backgroundedAt === undefined) return;
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = undefined;
      if (elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS) setIsVerified(false);
    });
    return () => {
      subscription.remove();
      setIsForeground(true);
    };
  }, [isEnabled]);

  const unlockAction = useAction(async () => setIsVerified(await verifyDeviceOwner()));
  const unlockActionRef = useLatestRef(unlockAction);
  useEffect(() => {
    if (isLocked) void unlockActionRef.current.run();
  }, [isLocked, unlockActionRef]);

  const preference = useMemo<AppLockPreference>(
    () => ({
      isEnabled,
      async setEnabled(nextIsEnabled) {
        if (nextIsEnabled && !(await verifyDeviceOwner())) return;
        await storage.setItem(PREFERENCE_KEY, String(nextIsEnabled));
        setIsVerified(true);
        setIsEnabled(nextIsEnabled);
      },
    }),
    [isEnabled, storage],
  );

  return {
    preference,
    isLocked,
    isContentHidden: isLocked || (hasSession && (isEnabled === undefined || !isForeground)),
    unlockAction,
  };
}
