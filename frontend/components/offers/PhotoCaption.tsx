import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';

type Props = { text: string };

/** An opaque label in the corner of a photo. */
export default function PhotoCaption({ text }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.caption}>
      <AppText variant="smallStrong" maxFontSizeMultiplier={1.3} isNumeric>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    caption: {
      position: 'absolute',
      pointerEvents: 'none',
      left: SPACING.sm,
      bottom: SPACING.sm,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADII.pill,
      backgroundColor: theme.sheet,
    },
  });
