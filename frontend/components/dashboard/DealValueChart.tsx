import type { MetricScope } from '@tonnebook/shared/dashboard/metrics';
import { getPeriodDates } from '@tonnebook/shared/dashboard/periods';
import { addDays, addMonths, getMonth } from '@tonnebook/shared/dates';
import { formatCompactAmount, formatMoney, formatMonth } from '@tonnebook/shared/format';
import { convertFromCents } from '@tonnebook/shared/money';
import type { IsoMonth } from '@tonnebook/shared/values';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Theme } from '../../constants/theme';
import { useSession } from '../../contexts/SessionContext';
import { useStyles } from '../../contexts/ThemeContext';
import { useToday } from '../../hooks/useClock';
import { useDealValueSeries } from '../../hooks/useDashboard';
import QueryView from '../data/QueryView';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import WonContractsSheet from './WonContractsSheet';

const MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 104;

type Props = { scope: MetricScope };

/** The six months up to the end of the chosen period. Each bar opens its contracts. */
export default function DealValueChart({ scope }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { baseCurrency } = useSession().tenant;
  const today = useToday();
  const [openMonth, setOpenMonth] = useState<IsoMonth>();
  const periodLastDate = addDays(getPeriodDates(scope.period).endDate, -1);
  const chartFirstMonth = addMonths(
    getMonth(periodLastDate < today ? periodLastDate : today),
    1 - MONTH_COUNT,
  );
  const getMonthScope = (firstMonth: IsoMonth): MetricScope => ({
    ...scope,
    period: { unit: 'month', firstMonth },
  });

  function renderBar(cents: number, index: number, allCents: number[]): ReactElement {
    const month = addMonths(chartFirstMonth, index);
    const amount = convertFromCents(cents);
    return (
      <Touchable
        key={month}
        accessibilityHint={`${formatMonth(month)}: ${formatMoney(amount, baseCurrency)}`}
        onPress={() => setOpenMonth(month)}
        style={styles.column}
      >
        <AppText variant="smallStrong" isNumeric maxFontSizeMultiplier={1.2}>
          {formatCompactAmount(amount)}
        </AppText>
        <View
          style={[
            styles.bar,
            month < scope.period.firstMonth && styles.earlierBar,
            { height: (MAX_BAR_HEIGHT * cents) / Math.max(...allCents, 1) },
          ]}
        />
        <AppText variant="small" color="muted" maxFontSizeMultiplier={1.4}>
          {formatMonth(month).slice(0, 3)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <QueryView query={useDealValueSeries(getMonthScope(chartFirstMonth))} isCompact>
      {(series) => (
        <Card>
          <Row isSpread>
            <AppText role="heading" variant="subheading" isShrinkable>
              {t('dashboard.chart.title')}
            </AppText>
            <AppText variant="caption" color="muted">
              {baseCurrency}
            </AppText>
          </Row>
          <View style={styles.chart}>
            {Object.values(series)
              .map(({ sum }) => sum)
              .map(renderBar)}
          </View>
          {openMonth !== undefined && (
            <WonContractsSheet
              title={`${t('dashboard.metric.dealValue')} · ${formatMonth(openMonth)}`}
              scope={getMonthScope(openMonth)}
              onClose={() => setOpenMonth(undefined)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', marginTop: SPACING.xs },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
    bar: {
      width: '62%',
      minHeight: SPACING.xs,
      borderRadius: 6,
      backgroundColor: theme.tones.primary.fill,
    },
    earlierBar: { opacity: 0.4 },
  });
