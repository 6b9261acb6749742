import { SCORE_COMPONENTS } from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GuideButton from '../reports/GuideButton';
import { COMPONENT_STYLES } from './componentStyles';

export default function ScoreGuideButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuideButton
      title={t('reports.performance.guide.title')}
      topics={[
        {
          icon: 'podium-outline',
          tone: 'copper',
          title: t('reports.performance.score'),
          text: t('reports.performance.guide.scoring'),
        },
        ...SCORE_COMPONENTS.map((component) => ({
          ...COMPONENT_STYLES[component],
          title: t(`reports.performance.component.${component}`),
          text: t(`reports.performance.explanation.${component}`),
        })),
      ]}
    />
  );
}
