import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from './AppText';
import type { LabelledAction } from './Button';
import Icon, { type IconName } from './Icon';
import Row from './Row';
import Touchable from './Touchable';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  primary: 'checkmark-circle-outline',
};

type Props = { message: string; tone?: Tone; icon?: IconName; action?: LabelledAction };

export default function Notice({ message, tone = 'warning', icon, action }: Props): ReactElement {
  const { surface } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: surface }]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'}
        size={18}
        color={tone}
      />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
