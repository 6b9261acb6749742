import { formatAmount, formatMoney, formatTonnes } from '@tonnebook/shared/format';
import { sumLineTonnes, sumLineTotals } from '@tonnebook/shared/pricing';
import type { QuoteLine } from '@tonnebook/shared/records/quotation';
import type { CurrencyCode } from '@tonnebook/shared/values';
import { i18n } from '../i18n';
import { formatLmeFormula } from '../lmeFormula';
import type { PdfTable } from './pdfDocument';

/** The priced lines of a quotation or contract, with each LME formula, the tonnage and the total. */
export function buildLineTable(lines: readonly QuoteLine[], currency: CurrencyCode): PdfTable {
  return {
    type: 'table',
    columns: [
      { label: i18n.t('trade.table.position') },
      { label: i18n.t('trade.table.material') },
      { label: i18n.t('trade.quantity'), isNumeric: true },
      { label: i18n.t('trade.table.unitPrice', { currency }), isNumeric: true },
      { label: i18n.t('trade.table.amount', { currency }), isNumeric: true },
    ],
    rows: lines.map(({ grade, lme, tonnes, unitPrice, total }, index) => [
      String(index + 1),
      { text: grade, note: lme ? formatLmeFormula(lme, 'full') : '', isStrong: true },
      formatTonnes(tonnes),
      formatAmount(unitPrice),
      formatAmount(total),
    ]),
    totals: [
      { label: i18n.t('trade.table.totalQuantity'), value: formatTonnes(sumLineTonnes(lines)) },
      { label: i18n.t('trade.table.total'), value: formatMoney(sumLineTotals(lines), currency) },
    ],
  };
}
