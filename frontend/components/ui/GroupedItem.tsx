import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import { CARD_PADDING } from './Card';

type Props = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row's slice of a shared card, so that a virtualized list can look like a single card. */
export default function GroupedItem({ children, isFirst, isLast }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    item: {
      paddingHorizontal: CARD_PADDING,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    divider: { height: 1, backgroundColor: theme.border },
  });
