import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

type Props = { label: string; value: string; isResult?: boolean };

/** One compact row of a calculation. */
export default function AmountRow({ label, value, isResult }: Props): ReactElement {
  return (
    <Row accessible>
      <AppText
        variant={isResult ? 'label' : 'caption'}
        color={isResult ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={isResult ? 'label' : 'caption'}
        align="right"
        isNumeric
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { maxWidth: '70%' } });
