import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import SheetHost from '../../components/ui/SheetHost';
import { useStackOptions } from '../../hooks/useStackOptions';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout(): ReactElement {
  return (
    <SheetHost>
      <Stack screenOptions={useStackOptions()} />
    </SheetHost>
  );
}
