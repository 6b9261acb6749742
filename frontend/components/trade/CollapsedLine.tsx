import { formatAmount } from '@tonnebook/shared/format';
import type { Grade } from '@tonnebook/shared/reference/grades';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { previewLine } from '../../hooks/useMarketData';
import Card from '../ui/Card';
import type { LineProps } from './lineForm';
import LineRow from './LineRow';

type Props = LineProps & { grades: readonly Grade[]; onPress(): void };

export default function CollapsedLine({
  methods,
  index,
  market,
  grades,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const input = useWatch({ control: methods.control, name: `lines.${index}` });
  const { line, error } = previewLine(input, market);
  const problem = t(error ? 'trade.unpricedLine' : 'trade.incompleteLine');
  return (
    <Card onPress={onPress} style={styles.card}>
      <LineRow
        gradeText={input?.grade ?? ''}
        grades={grades}
        description={
          line
            ? t('trade.lineQuantity', {
                tonnes: line.tonnes,
                unitPrice: line.unitPrice,
                currency: market.currency,
              })
            : problem
        }
        isInvalid={!line}
        total={line && formatAmount(line.total)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
