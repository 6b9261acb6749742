import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME, MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme';
import { ThemeContext } from '../../contexts/ThemeContext';
import ScreenBackground from '../ui/ScreenBackground';

type Props = { children: ReactNode };

/** A screen that needs none of the app's providers, for when the app itself cannot render. */
export default function StandaloneScreen({ children }: Props): ReactElement {
  return (
    <SafeAreaProvider>
      <ThemeContext value={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>
        <ScreenBackground>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </ScreenBackground>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
