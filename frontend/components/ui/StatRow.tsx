import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

type Props = { stats: { value: string; label: string; onPress?(): void }[] };

export default function StatRow({ stats }: Props): ReactElement {
  return (
    <Row isSpread isWrapping>
      {stats.map(({ value, label, onPress }) => {
        const content = (
          <>
            <AppText variant="subheading" isNumeric>
              {value}
            </AppText>
            <AppText variant="small" color="muted">
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable key={label} onPress={onPress} style={styles.target}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
