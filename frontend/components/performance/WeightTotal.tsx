import { sumComponents, TOTAL_WEIGHT } from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import ShareBar from './ShareBar';
import { parseWeightInput, type WeightInput } from './weightInput';

type Props = { control: Control<WeightInput> };

export default function WeightTotal({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const weights = parseWeightInput(useWatch({ control }));
  const total = sumComponents(weights);
  return (
    <Column gap="xs">
      <AppText
        variant="subheading"
        color={total === TOTAL_WEIGHT ? 'text' : 'danger'}
        aria-live="polite"
        isNumeric
      >
        {t('reports.weights.total', { total })}
      </AppText>
      <ShareBar values={weights} />
    </Column>
  );
}
