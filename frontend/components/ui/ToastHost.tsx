import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CONTROL_HEIGHT, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { hideToast, toastStore } from '../../services/toast';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;

export default function ToastHost(): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      {toast && (
        <Animated.View
          role="status"
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, !toast.action && styles.passive]}
        >
          <Icon
            name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
            color={toast.isError ? 'danger' : 'primary'}
          />
          <AppText variant="bodyStrong" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Button
              label={toast.action.label}
              variant="text"
              isCompact
              onPress={handleActionPress}
            />
          )}
        </Animated.View>
      )}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: '100%',
      minHeight: CONTROL_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.sheet,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.sheet,
      boxShadow: '0 6px 20px #0000002E',
    },
    passive: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingVertical: SPACING.sm },
  });
