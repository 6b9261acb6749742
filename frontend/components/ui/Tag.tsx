import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';

type Props = { label: string };

export default function Tag({ label }: Props): ReactElement {
  return (
    <View style={useStyles(createStyles).tag}>
      <AppText variant="small" color="muted" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    tag: {
      flexShrink: 1,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: theme.border,
    },
  });
