import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import { useIsLargeText } from './useIsLargeText';

type Props = { label: string; value: string };

export default function DetailRow({ label, value }: Props): ReactElement {
  if (useIsLargeText()) {
    return (
      <Column style={styles.row}>
        <AppText color="muted">{label}</AppText>
        <AppText variant="bodyStrong" isNumeric selectable>
          {value}
        </AppText>
      </Column>
    );
  }
  return (
    <Row gap="lg" style={styles.row}>
      <AppText color="muted" isShrinkable style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" isNumeric selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
