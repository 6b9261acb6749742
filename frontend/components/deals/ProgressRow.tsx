import type { Decimal } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import Row from '../ui/Row';
import SegmentedBar from '../ui/SegmentedBar';

type Props = { label: string; valueText: string; value: Decimal; total: Decimal; tone: Tone };

export default function ProgressRow({ label, valueText, value, total, tone }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Row isSpread isWrapping accessible>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="caption" color="muted" isNumeric>
          {valueText}
        </AppText>
      </Row>
      <SegmentedBar segments={[{ value: Number(value), tone }]} total={Number(total)} />
    </Column>
  );
}
