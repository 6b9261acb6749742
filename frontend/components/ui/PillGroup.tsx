import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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
  const [rightEdges, setRightEdges] = useState<Record<string, number>>({});
  const windowWidth = useWindowDimensions().width;
  const scrollOffset = Math.max(0, (rightEdges[value] ?? 0) + SPACING.xxl - windowWidth);

  // A link can select a pill that is outside the screen.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);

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
            onLayout={({ nativeEvent: { layout } }) =>
              setRightEdges((edges) => ({ ...edges, [option.value]: layout.x + layout.width }))
            }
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
