import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../constants/theme';
import Pill from './Pill';
import Row from './Row';

export type ChoiceProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

/** A single choice that scrolls to the edges of the screen or sheet. */
export default function PillGroup<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  /** A link can open a screen with its last pill selected. */
  function revealPill({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hiddenWidth = layout.x + layout.width + SPACING.lg - windowWidth;
    if (hiddenWidth > 0) scrollViewRef.current?.scrollTo({ x: hiddenWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <Row role="radiogroup" style={styles.content}>
        {options.map((option) => (
          <Pill
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={option.value === value ? revealPill : undefined}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  content: { paddingHorizontal: SPACING.lg },
});
