import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Column from './Column';
import type { ForegroundColor } from './foregroundColor';
import Icon from './Icon';
import Touchable from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type Props = {
  title: string;
  titleColor?: ForegroundColor;
  subtitle?: string;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
  /** A right-aligned amount. */
  value?: string;
  /** A badge, caption or control, below `value` if there is one. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row without `value`. */
  hasChevron?: boolean;
};

export default function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'muted',
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const trailingContent = Boolean(value || trailing) && (
    <View style={isLargeText ? styles.stackedTrailing : styles.trailing}>
      {Boolean(value) && (
        <AppText variant="bodyStrong" align={isLargeText ? 'left' : 'right'} isNumeric>
          {value}
        </AppText>
      )}
      {trailing}
    </View>
  );
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && trailingContent}
      </Column>
      {!isLargeText && trailingContent}
      {hasChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: 2 },
  stackedTrailing: { alignItems: 'flex-start', gap: 2 },
});
