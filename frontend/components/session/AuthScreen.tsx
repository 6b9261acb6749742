import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Logo from '../ui/Logo';
import ScreenBackground from '../ui/ScreenBackground';

// Keeps the submit button, which follows the last input, above the keyboard.
const KEYBOARD_OFFSET = 130;

type Props = { subtitle: string; children: ReactNode; links?: ReactNode };

export default function AuthScreen({ subtitle, children, links }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenBackground>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <Column gap="lg" style={[styles.column, { paddingBottom: insets.bottom }]}>
          <Column gap="xs" align="center">
            <Logo />
            <AppText
              role="heading"
              variant="display"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              {t('common.appName')}
            </AppText>
            <AppText variant="input" color="muted" align="center">
              {subtitle}
            </AppText>
          </Column>
          <Card style={styles.card}>{children}</Card>
          <Column>{links}</Column>
        </Column>
      </KeyboardAwareScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  name: { marginTop: SPACING.sm },
  card: { gap: SPACING.md, padding: SPACING.lg },
});
