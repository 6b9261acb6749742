import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NARROW_SCREEN_WIDTH, type Tone } from '../../constants/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon, { type IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

const MIN_CARD_WIDTH = 130;

type Props = {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
  /** Against the previous period; `null` when there is nothing to compare. */
  change: number | null;
  formatChange?(magnitude: number): string;
  onPress(): void;
};

export default function MetricCard({
  label,
  value,
  icon,
  tone,
  change,
  formatChange = String,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < NARROW_SCREEN_WIDTH;
  const magnitude = Math.round(Math.abs(change ?? 0));
  const direction = (change ?? 0) > 0 ? 'up' : 'down';
  const changeColor = direction === 'up' ? 'primary' : 'danger';
  const amount = formatChange(magnitude);
  const spokenChange = magnitude > 0 ? `, ${t(`dashboard.change.${direction}`, { amount })}` : '';

  return (
    <Card
      accessibilityLabel={`${label}: ${value}${spokenChange}`}
      onPress={onPress}
      style={[styles.card, styles.reversed, { flexBasis: MIN_CARD_WIDTH * Math.max(fontScale, 1) }]}
    >
      <Column style={styles.reversed}>
        <Row gap="xs" isSpread>
          <AppText variant="caption" color="muted" isShrinkable>
            {label}
          </AppText>
          {!isNarrow && <Icon name="chevron-forward" size={14} color="muted" />}
        </Row>
        <AppText variant={isNarrow ? 'heading' : 'title'} isNumeric>
          {value}
        </AppText>
      </Column>
      <Row isSpread isWrapping>
        <IconCircle icon={icon} tone={tone} />
        {magnitude > 0 && (
          <Row gap="xs">
            <Icon name={`caret-${direction}`} size={13} color={changeColor} />
            <AppText variant="smallStrong" color={changeColor}>
              {amount}
            </AppText>
          </Row>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'flex-end', minWidth: '45%' },
  // The children are in the order of the accessible name: label, value, change.
  reversed: { flexDirection: 'column-reverse' },
});
