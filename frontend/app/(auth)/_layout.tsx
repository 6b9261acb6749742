import { PortalProvider } from '@gorhom/portal';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackOptions } from '../../hooks/useStackOptions';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactElement {
  return (
    <PortalProvider>
      <Stack screenOptions={useStackOptions()} />
    </PortalProvider>
  );
}
