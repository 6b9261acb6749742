import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppLockContext } from '../../contexts/AppLockContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppLock } from '../../hooks/useAppLock';
import { interceptBackButton } from '../../utils/backButton';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Logo from '../ui/Logo';
import ScreenBackground from '../ui/ScreenBackground';

type Props = { children: ReactNode };

/**
 * Covers `children` while the app is locked. They stay mounted, so open forms keep their input.
 * Mount it inside `SessionControllerContext`, after the stored session has been restored.
 */
export default function AppLockGate({ children }: Props): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { preference, isLocked, isContentHidden, unlockAction } = useAppLock();

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    return interceptBackButton(() => BackHandler.exitApp());
  }, [isLocked]);

  return (
    <AppLockContext value={preference}>
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          <ScreenBackground>
            <Column gap="md" style={styles.cover}>
              <Column align="center">
                <Logo />
              </Column>
              {isLocked && (
                <>
                  <AppText role="heading" variant="title" align="center" style={styles.title}>
                    {t('team.appLock.title')}
                  </AppText>
                  <Button
                    label={t('team.appLock.unlock')}
                    icon="finger-print-outline"
                    onPress={unlockAction.run}
                  />
                  {/* Signing out of Auth alone ends the session and keeps unsent writes. */}
                  <Button
                    label={t('team.appLock.usePassword')}
                    variant="text"
                    onPress={() => auth.signOut()}
                  />
                </>
              )}
            </Column>
          </ScreenBackground>
        </View>
      )}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  title: { marginBottom: SPACING.lg },
});
