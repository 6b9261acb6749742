import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const DOT_SIZE = 22;

type Props = {
  labels: string[];
  /** −1 when no step has been reached. */
  currentIndex: number;
  /** Makes each step a choice. */
  onSelect?(index: number): void;
};

export default function StepDots({ labels, currentIndex, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const accessibilityLabel = t('common.stepProgress', {
    step: labels[currentIndex] ?? '',
    position: currentIndex + 1,
    total: labels.length,
  });
  return (
    <View
      role={onSelect ? 'radiogroup' : 'img'}
      accessible={!onSelect}
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {labels.map((label, index) => {
        const isCurrent = index === currentIndex;
        const content = (
          <>
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  index <= currentIndex && styles.reached,
                  index === 0 && styles.hidden,
                ]}
              />
              <View style={[styles.dot, index <= currentIndex && styles.reached]}>
                {index <= currentIndex && <Icon name="checkmark" size={14} color="onPrimary" />}
              </View>
              <View
                style={[
                  styles.line,
                  index < currentIndex && styles.reached,
                  index === labels.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <AppText
              variant={isCurrent ? 'smallStrong' : 'small'}
              color={isCurrent ? 'text' : 'muted'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {label}
            </AppText>
          </>
        );
        return onSelect ? (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isCurrent}
            onPress={() => onSelect(index)}
            style={styles.step}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} style={styles.step}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', alignItems: 'center' },
    step: { flexGrow: 1, flexShrink: 1, minWidth: 40, gap: 6 },
    label: { paddingHorizontal: 2 },
    line: { flex: 1, height: 2, backgroundColor: theme.border },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: RADII.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: theme.border,
    },
    reached: { backgroundColor: theme.tones.primary.text },
    hidden: { opacity: 0 },
  });
