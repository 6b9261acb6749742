import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = Pick<ViewProps, 'onLayout'> & {
  label: string;
  onPress(): void;
  /** Omit it for a pill that is an action and not a choice. */
  isSelected?: boolean;
};

export default function Pill({ label, onPress, isSelected, onLayout }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
    pill: {
      paddingHorizontal: 15,
      paddingVertical: 8,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    selected: { borderColor: theme.tones.primary.text, backgroundColor: theme.tones.primary.text },
  });
