import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import type { LabelledAction } from './Button';
import Card from './Card';
import IconButton from './IconButton';

type StepAction = LabelledAction & { isDisabled?: boolean };

type Props = { valueText: string; previous: StepAction; next: StepAction };

/** Steps through a sequence, such as months. */
export default function Stepper({ valueText, previous, next }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconButton {...previous} icon="chevron-back" variant="plain" />
      <AppText variant="subheading" align="center" aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton {...next} icon="chevron-forward" variant="plain" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 1 },
  value: { flex: 1 },
});
