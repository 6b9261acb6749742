import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADII, SPACING, type Theme } from '../../constants/theme';
import { useStyles } from '../../contexts/ThemeContext';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import RowGroup from './RowGroup';

type Props = {
  /** `detail` is a summary card above grouped rows. */
  shape?: 'rows' | 'cards' | 'tiles' | 'detail';
  rowCount?: number;
};

export default function Skeleton({ shape = 'rows', rowCount = 4 }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const rows = Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} gap="md" style={styles.row}>
      <View style={[styles.block, styles.circle]} />
      <Column gap="sm" isFlexible>
        <View style={[styles.block, styles.longLine]} />
        <View style={[styles.block, styles.shortLine]} />
      </Column>
    </Row>
  ));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, pulseStyle]}
    >
      {shape === 'detail' && (
        <Card style={styles.container}>
          <View style={[styles.block, styles.shortLine]} />
          <View style={[styles.block, styles.figure]} />
          <View style={[styles.block, styles.longLine]} />
        </Card>
      )}
      {shape === 'cards' && rows.map((row) => <Card key={row.key}>{row}</Card>)}
      {shape === 'tiles' && (
        <Row gap="md" isWrapping>
          {rows.map((row) => (
            <Card key={row.key} style={styles.tile}>
              {row}
            </Card>
          ))}
        </Row>
      )}
      {(shape === 'rows' || shape === 'detail') && <RowGroup>{rows}</RowGroup>}
    </Animated.View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    container: { gap: SPACING.md },
    tile: { flexGrow: 1, flexBasis: '45%', height: 126 },
    row: { paddingVertical: SPACING.md },
    block: { borderRadius: RADII.pill, backgroundColor: theme.border },
    circle: { width: 40, height: 40 },
    figure: { width: '75%', height: 32, borderRadius: RADII.control },
    longLine: { width: '65%', height: 12 },
    shortLine: { width: '40%', height: 10 },
  });
