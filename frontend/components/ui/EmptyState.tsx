import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import AppText from './AppText';
import Button, { type LabelledAction } from './Button';
import Card from './Card';
import Column from './Column';
import type { IconName } from './Icon';
import IconCircle from './IconCircle';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabelledAction;
  /** For one section of a screen. */
  isCompact?: boolean;
};

export default function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  isCompact,
}: Props): ReactElement {
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 48 : 100} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} align="center">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <Button
          {...action}
          variant={isCompact || tone !== 'primary' ? 'secondary' : 'primary'}
          isCompact
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.xl },
  compactCard: { alignItems: 'center', padding: SPACING.lg },
  text: { alignSelf: 'stretch' },
});
