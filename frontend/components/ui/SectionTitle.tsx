import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button, { type LabelledAction } from './Button';
import Row from './Row';

type Props = { title: string; action?: LabelledAction };

export default function SectionTitle({ title, action }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="text" isCompact />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
