import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { RADII, SPACING, TEXT_VARIANTS, type Theme } from '../../constants/theme';
import { useStyles, useTheme } from '../../contexts/ThemeContext';

type Props = { onFilled(code: string): void };

export default function OtpCodeInput({ onFilled }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles(createStyles);
  return (
    <OtpInput
      numberOfDigits={6}
      type="numeric"
      focusColor={theme.tones.primary.text}
      onFilled={onFilled}
      textInputProps={{
        accessibilityLabel: t('session.otp.codeLabel'),
        keyboardAppearance: theme.scheme,
        style: styles.input,
      }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: styles.container,
        pinCodeContainerStyle: styles.cell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: { gap: SPACING.sm },
    // The library's input has zero opacity on Android, and TalkBack skips such a view.
    input: Platform.OS === 'android' ? { opacity: 0.02 } : {},
    cell: {
      flex: 1,
      height: 56,
      borderRadius: RADII.control,
      borderColor: theme.border,
      backgroundColor: theme.input,
    },
    digit: { ...TEXT_VARIANTS.title, color: theme.text },
  });
