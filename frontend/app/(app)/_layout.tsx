import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import NotificationRuntime from '../../components/notifications/NotificationRuntime';
import ListPrefetcher from '../../components/offline/ListPrefetcher';
import OtpHost from '../../components/session/OtpHost';
import ConfirmationHost from '../../components/ui/ConfirmationHost';
import SheetHost from '../../components/ui/SheetHost';
import { SessionContext, useSessionController } from '../../contexts/SessionContext';
import { useStackOptions } from '../../hooks/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement | null {
  const session = useStore(useSessionController().store, (state) => state.session);
  const stackOptions = useStackOptions();
  if (!session) return null;
  return (
    // A role change opens a new workspace, and the key then discards every screen's state.
    <SessionContext key={session.workspace.id} value={session}>
      <SheetHost>
        <Stack screenOptions={stackOptions} />
        <NotificationRuntime />
        <ListPrefetcher />
        <ConfirmationHost />
        <OtpHost />
      </SheetHost>
    </SessionContext>
  );
}
