import { PortalProvider } from '@gorhom/portal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openSheetsStore } from './openSheets';

type Props = { children: ReactNode };

/** Draws sheets above `children`. TalkBack ignores `aria-modal`, so covered content is hidden here. */
export default function SheetHost({ children }: Props): ReactElement {
  const isCovered = useStore(openSheetsStore, (sheetIds) => sheetIds.length > 0);
  return (
    <PortalProvider>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
