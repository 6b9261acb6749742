import {
  assertWeightTotal,
  DEFAULT_WEIGHTS,
  getWeights,
  SCORE_COMPONENTS,
} from '@tonnebook/shared/performance/weights';
import { SCORE_WEIGHTS_ID, type ScoreWeights } from '@tonnebook/shared/records/commission';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { buildCommandWrite } from '../../services/writeQueue/writeRequests';
import { goBack } from '../../utils/navigation';
import DecimalField from '../form/DecimalField';
import FormScreen from '../form/FormScreen';
import RelatedWrites from '../offline/RelatedWrites';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import { COMPONENT_STYLES } from './componentStyles';
import ScoreGuideButton from './ScoreGuideButton';
import { formatWeightInput, parseWeightInput, weightInputSchema } from './weightInput';
import WeightTotal from './WeightTotal';

type Props = { storedWeights: ScoreWeights | null };

export default function WeightsForm({ storedWeights }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('reports.weights.title');
  const form = useQueuedForm({
    draftKey: 'scoreWeights',
    schema: weightInputSchema,
    defaultValues: formatWeightInput(getWeights(storedWeights)),
    version: storedWeights?.version ?? 0,
    buildWrite({ values, version }) {
      const weights = parseWeightInput(values);
      assertWeightTotal(weights);
      const target = {
        collection: 'scoreWeights',
        recordId: SCORE_WEIGHTS_ID,
        label: title,
      } as const;
      return buildCommandWrite(target, 'updateScoreWeights', { weights, version });
    },
    successMessage: t('reports.weights.saved'),
    onSaved: goBack,
  });

  function handleReset(): void {
    for (const component of SCORE_COMPONENTS)
      form.methods.setValue(component, String(DEFAULT_WEIGHTS[component]), {
        shouldValidate: true,
      });
  }

  return (
    <FormScreen
      title={title}
      headerActions={<ScoreGuideButton />}
      form={form}
      submitLabel={t('reports.weights.save')}
      summary={<WeightTotal control={form.control} />}
    >
      <RelatedWrites recordId={SCORE_WEIGHTS_ID} />
      <AppText color="muted">{t('reports.weights.introduction')}</AppText>
      {SCORE_COMPONENTS.map((component) => (
        <Card key={component} style={styles.card}>
          <IconCircle {...COMPONENT_STYLES[component]} />
          <Column isFlexible>
            <DecimalField
              control={form.control}
              name={component}
              kind="quantity"
              inputMode="numeric"
              unit="%"
              label={t(`reports.performance.component.${component}`)}
              hint={t(`reports.performance.explanation.${component}`)}
            />
          </Column>
        </Card>
      ))}
      <Button label={t('reports.weights.reset')} variant="text" isCompact onPress={handleReset} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', gap: SPACING.md } });
