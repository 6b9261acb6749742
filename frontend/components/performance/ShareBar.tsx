import {
  SCORE_COMPONENTS,
  TOTAL_WEIGHT,
  type ComponentValues,
} from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import SegmentedBar from '../ui/SegmentedBar';
import { COMPONENT_STYLES } from './componentStyles';

type Props = { values: ComponentValues };

/** The four components side by side, out of 100. */
export default function ShareBar({ values }: Props): ReactElement {
  const segments = SCORE_COMPONENTS.map((component) => ({
    value: values[component],
    tone: COMPONENT_STYLES[component].tone,
  }));
  return <SegmentedBar segments={segments} total={TOTAL_WEIGHT} />;
}
