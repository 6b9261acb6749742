import {
  calculatePoints,
  type PerformanceReport,
  type TraderPerformance,
} from '@tonnebook/shared/performance/scoring';
import type { ScoreComponent } from '@tonnebook/shared/performance/weights';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSheetState } from '../../hooks/useSheetState';
import {
  formatFigureDetail,
  formatRawFigure,
  formatScore,
} from '../../services/reports/performanceText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import ComponentBar from './ComponentBar';
import ComponentSheet from './ComponentSheet';
import { COMPONENT_STYLES } from './componentStyles';

type Props = { report: PerformanceReport; trader: TraderPerformance; component: ScoreComponent };

export default function ComponentCard({ report, trader, component }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const sheet = useSheetState();
  const { figures, previous } = trader;
  return (
    <>
      <Card onPress={sheet.open}>
        <Row gap="md">
          <IconCircle {...COMPONENT_STYLES[component]} />
          <Column isFlexible>
            <AppText variant="caption" color="muted">
              {t(`reports.performance.component.${component}`)}
            </AppText>
            <AppText variant="heading" isNumeric>
              {formatRawFigure(figures, component, baseCurrency)}
            </AppText>
          </Column>
          <Icon name="chevron-forward" size={16} color="muted" />
        </Row>
        <Column>
          <AppText variant="caption">
            {formatFigureDetail(figures, component, baseCurrency)}
          </AppText>
          {previous && (
            <AppText variant="caption" color="muted">
              {t('reports.performance.previousFigure', {
                figure: formatRawFigure(previous.figures, component, baseCurrency),
              })}
            </AppText>
          )}
        </Column>
        <ComponentBar trader={trader} component={component} />
        <AppText variant="small" color="muted" isNumeric>
          {t('reports.performance.points', {
            componentScore: trader.componentScores[component],
            weight: report.weights[component],
            points: formatScore(calculatePoints(trader.componentScores, report.weights)[component]),
          })}
        </AppText>
      </Card>
      {sheet.isOpen && (
        <ComponentSheet
          report={report}
          traderId={trader.traderId}
          component={component}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
