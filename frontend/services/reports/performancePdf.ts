import { formatMonth } from '@tonnebook/shared/format';
import type { PerformanceReport } from '@tonnebook/shared/performance/scoring';
import { SCORE_COMPONENTS } from '@tonnebook/shared/performance/weights';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import { i18n } from '../i18n';
import type { PdfColumn, PdfDocument, PdfTable } from '../pdf/pdfDocument';
import { formatFigureDetail, formatRawFigure, formatScore } from './performanceText';

function listComponentColumns(): PdfColumn[] {
  return SCORE_COMPONENTS.map((component) => ({
    label: i18n.t(`reports.performance.component.${component}`),
    isNumeric: true,
  }));
}

function formatSignedScore(scoreChange: number | null): string {
  if (scoreChange === null) return i18n.t('reports.noValue');
  return `${scoreChange > 0 ? '+' : ''}${formatScore(scoreChange)}`;
}

function buildRankingTable({ traders, rankedCount }: PerformanceReport): PdfTable {
  return {
    type: 'table',
    title: i18n.t('reports.performance.pdf.ranking'),
    columns: [
      { label: i18n.t('reports.trader') },
      ...listComponentColumns(),
      { label: i18n.t('reports.performance.score'), isNumeric: true },
      { label: i18n.t('reports.performance.pdf.change'), isNumeric: true },
    ],
    rows: traders.map(({ traderName, rank, componentScores, score, scoreChange }) => [
      {
        text: traderName,
        note: i18n.t('reports.performance.rank', { rank, rankedCount }),
        isStrong: true,
      },
      ...SCORE_COMPONENTS.map((component) => formatScore(componentScores[component])),
      { text: formatScore(score), isStrong: true },
      formatSignedScore(scoreChange),
    ]),
  };
}

function buildFigureTable({ traders }: PerformanceReport, baseCurrency: CurrencyCode): PdfTable {
  return {
    type: 'table',
    title: i18n.t('reports.performance.pdf.figures'),
    columns: [{ label: i18n.t('reports.trader') }, ...listComponentColumns()],
    rows: traders.map(({ traderName, figures }) => [
      { text: traderName, isStrong: true },
      ...SCORE_COMPONENTS.map((component) => ({
        text: formatRawFigure(figures, component, baseCurrency),
        note: formatFigureDetail(figures, component, baseCurrency),
      })),
    ]),
  };
}

export function buildPerformancePdf(
  report: PerformanceReport,
  baseCurrency: CurrencyCode,
  today: IsoDate,
): PdfDocument {
  const explanations = SCORE_COMPONENTS.map((component) =>
    i18n.t('reports.performance.pdf.weightedComponent', {
      component: i18n.t(`reports.performance.component.${component}`),
      weight: report.weights[component],
      explanation: i18n.t(`reports.performance.explanation.${component}`),
    }),
  );
  return {
    title: i18n.t('reports.performance.title'),
    reference: formatMonth(report.month),
    sections: [
      { type: 'text', text: i18n.t('reports.createdOn', { today }) },
      buildRankingTable(report),
      buildFigureTable(report, baseCurrency),
      {
        type: 'text',
        title: i18n.t('reports.performance.guide.title'),
        text: [i18n.t('reports.performance.guide.scoring'), ...explanations].join('\n'),
      },
    ],
  };
}
