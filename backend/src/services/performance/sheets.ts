import { calculateRawValues, type PerformanceFigures } from '@tonnebook/shared/performance/figures';
import {
  roundToTenth,
  type PerformanceReport,
  type TraderPerformance,
} from '@tonnebook/shared/performance/scoring';
import {
  COMPONENT_LABELS,
  SCORE_COMPONENTS,
  type ScoreComponent,
} from '@tonnebook/shared/performance/weights';
import type { CurrencyCode } from '@tonnebook/shared/values';
import { buildSheet, type ColumnType, type Sheet, type SheetColumn } from '../spreadsheets/sheet';

type TraderColumn = SheetColumn<TraderPerformance>;

function buildFigureColumn(
  header: string,
  figureName: keyof PerformanceFigures,
  type: ColumnType = 'integer',
): TraderColumn {
  return { header, type, hasTotal: true, getValue: (trader) => trader.figures[figureName] };
}

function buildPercentColumn(component: ScoreComponent): TraderColumn {
  return {
    header: `${COMPONENT_LABELS[component]} %`,
    type: 'decimal',
    getValue(trader) {
      const percent = calculateRawValues(trader.figures)[component];
      return percent === null ? null : roundToTenth(percent);
    },
  };
}

export function buildPerformanceSheets(
  { month, weights, traders }: PerformanceReport,
  baseCurrency: CurrencyCode,
): Sheet[] {
  const traderColumns: TraderColumn[] = [
    { header: 'Month', type: 'text', getValue: () => month },
    { header: 'Trader', type: 'text', getValue: (trader) => trader.traderName },
  ];
  const rankingColumns: TraderColumn[] = [
    ...traderColumns,
    { header: 'Rank', type: 'integer', getValue: (trader) => trader.rank },
    { header: 'Score', type: 'decimal', getValue: (trader) => trader.score },
    { header: 'Change', type: 'decimal', getValue: (trader) => trader.scoreChange },
    { header: 'Rank last month', type: 'integer', getValue: (trader) => trader.previous?.rank },
    ...SCORE_COMPONENTS.map((component): TraderColumn => ({
      header: `${COMPONENT_LABELS[component]} (weight ${weights[component]})`,
      type: 'decimal',
      getValue: (trader) => trader.componentScores[component],
    })),
  ];
  const figureColumns = [
    ...traderColumns,
    buildFigureColumn('Contracts', 'contractCount'),
    buildFigureColumn(`Won value (${baseCurrency})`, 'wonValue', 'money'),
    buildFigureColumn('Leads won', 'wonLeadCount'),
    buildFigureColumn('Leads closed', 'closedLeadCount'),
    buildPercentColumn('conversion'),
    buildFigureColumn('Tasks on time', 'onTimeTaskCount'),
    buildFigureColumn('Tasks due', 'dueTaskCount'),
    buildPercentColumn('tasksOnTime'),
    buildFigureColumn(`Settled (${baseCurrency})`, 'settledValue', 'money'),
    buildFigureColumn(`Fell due (${baseCurrency})`, 'dueValue', 'money'),
    buildPercentColumn('collections'),
  ];
  return [
    buildSheet('Ranking', rankingColumns, traders),
    buildSheet('Figures', figureColumns, traders),
  ];
}
