import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import AppText from './AppText';
import type { LabelledAction } from './Button';
import Card from './Card';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

type StepAction = LabelledAction & { isDisabled?: boolean };

type Props = { valueText: string; previous: StepAction; next: StepAction; onPressValue?(): void };

/** Steps through a sequence, such as months. */
export default function Stepper({ valueText, previous, next, onPressValue }: Props): ReactElement {
  const valueLabel = (
    <AppText variant="subheading" align="center" aria-live="polite" style={styles.label}>
      {valueText}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      <IconButton {...previous} icon="chevron-back" variant="plain" />
      {onPressValue ? (
        <Touchable onPress={onPressValue} style={styles.value}>
          {valueLabel}
          <Icon name="chevron-down" size={14} color="muted" />
        </Touchable>
      ) : (
        <View style={styles.value}>{valueLabel}</View>
      )}
      <IconButton {...next} icon="chevron-forward" variant="plain" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 1 },
  value: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
