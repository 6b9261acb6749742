import type { TraderPerformance } from '@tonnebook/shared/performance/scoring';
import { SCORE_COMPONENTS } from '@tonnebook/shared/performance/weights';
import type { IsoMonth } from '@tonnebook/shared/values';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { formatRawFigure, formatScore } from '../../services/reports/performanceText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import ComponentBar from './ComponentBar';
import ScoreChange from './ScoreChange';

type Props = { trader: TraderPerformance; month: IsoMonth };

export default memo(function RankingCard({ trader, month }: Props): ReactElement {
  const { t } = useTranslation();
  const { baseCurrency } = useSession().tenant;
  const { traderId, traderName: name, rank } = trader;
  const score = formatScore(trader.score);
  return (
    <Card
      onPress={() =>
        router.push({ pathname: '/performance/[traderId]', params: { traderId, month } })
      }
    >
      <Row gap="md">
        <Column role="img" aria-label={t('reports.performance.rankLabel', { rank })}>
          <IconCircle text={String(rank)} tone={rank === 1 ? 'warning' : 'neutral'} />
        </Column>
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <ScoreChange trader={trader} />
        </Column>
        <AppText variant="title" isNumeric>
          {score}
        </AppText>
      </Row>
      <Row gap="md" isWrapping style={styles.components}>
        {SCORE_COMPONENTS.map((component) => (
          <Column key={component} gap="xs" style={styles.component}>
            <Column>
              <AppText variant="small" color="muted">
                {t(`reports.performance.component.${component}`)}
              </AppText>
              <AppText variant="label" isNumeric>
                {formatRawFigure(trader.figures, component, baseCurrency)}
              </AppText>
            </Column>
            <ComponentBar trader={trader} component={component} />
          </Column>
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  components: { alignItems: 'flex-end' },
  component: { flexGrow: 1, flexBasis: '40%' },
});
