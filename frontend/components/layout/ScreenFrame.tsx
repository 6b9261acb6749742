import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { MAX_CONTENT_WIDTH, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import ScreenBackground from '../ui/ScreenBackground';

export type ScreenContentProps = {
  children: ReactNode;
  /** Stays fixed below the title, as search and filters do. */
  toolbar?: ReactNode;
  /** The bottom bar with the primary button. It stays above the keyboard. */
  footer?: ReactNode;
  /** `children` is a `RecordList`, or another view that scrolls and pads itself. */
  hasOwnList?: boolean;
};

type Props = ScreenContentProps & { header: ReactNode; bottomInset: number };

export default function ScreenFrame({
  header,
  toolbar,
  children,
  footer,
  hasOwnList,
  bottomInset,
}: Props): ReactElement {
  const styles = useStyles(createStyles);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer ? 0 : bottomInset;
  return (
    <ScreenBackground>
      <View style={[styles.column, styles.padded, styles.header]}>
        {header}
        {toolbar}
      </View>
      {hasOwnList ? (
        <View style={[styles.column, styles.body, { paddingBottom: contentInset }]}>
          {children}
        </View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={styles.body}
        >
          <View
            style={[styles.column, styles.padded, { paddingBottom: contentInset + SPACING.xl }]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height + 2 * SPACING.md)}
            style={[styles.column, styles.padded]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    header: { paddingVertical: SPACING.md },
    body: { flex: 1 },
    footer: {
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.sheet,
    },
  });
