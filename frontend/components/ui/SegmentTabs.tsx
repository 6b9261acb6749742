import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, NARROW_SCREEN_WIDTH, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';
import type { ChoiceProps } from './PillGroup';
import Touchable from './Touchable';

export default function SegmentTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const variant = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 'smallStrong' : 'bodyStrong';
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.tabList}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <AppText variant={variant} color={isSelected ? 'primary' : 'muted'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    scroll: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1 },
    tabList: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.border },
    tab: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderBottomWidth: 2,
      borderColor: 'transparent',
    },
    selected: { borderColor: theme.tones.primary.text },
  });
