import { html } from '@tonnebook/shared/html';
import { CONTENT_WIDTH, estimateTextHeight, estimateTextWidth } from './pageMetrics';
import { joinBlocks, prependHeading, type Block } from './pagination';
import type { PdfCell, PdfColumn, PdfFact, PdfTable } from './pdfDocument';

export const CELL_PADDING = 8;
export const TOTAL_ROW_HEIGHT = 36;

type Cell = Exclude<PdfCell, string>;
type SizedColumn = PdfColumn & { width: number };

function normalizeCell(cell: PdfCell = ''): Cell {
  return typeof cell === 'string' ? { text: cell } : cell;
}

function measureColumn(column: PdfColumn, cells: Cell[]): SizedColumn {
  const textWidth = cells.reduce(
    (width, { text, note = '' }) =>
      Math.max(width, estimateTextWidth(text, 'body'), estimateTextWidth(note, 'small')),
    estimateTextWidth(column.label, 'small'),
  );
  return { ...column, width: Math.ceil(textWidth) + 2 * CELL_PADDING + 1 };
}

/** Narrow columns keep their content's width; the widest ones wrap and share what remains. */
function sizeColumns({ columns, rows }: PdfTable): SizedColumn[] {
  const sizedColumns = columns.map((column, index) =>
    measureColumn(
      column,
      rows.map((row) => normalizeCell(row[index])),
    ),
  );
  const narrowestFirst = [...sizedColumns].sort((first, second) => first.width - second.width);
  let remainingWidth = CONTENT_WIDTH;
  for (const [index, column] of narrowestFirst.entries()) {
    column.width = Math.min(column.width, Math.floor(remainingWidth / (columns.length - index)));
    remainingWidth -= column.width;
  }
  const widestTextColumn = narrowestFirst.filter((column) => !column.isNumeric).at(-1);
  if (widestTextColumn) widestTextColumn.width += remainingWidth;
  return sizedColumns;
}

function buildRowBlock(columns: SizedColumn[], row: PdfCell[], rowType: 'header' | 'body'): Block {
  const textStyle = rowType === 'body' ? 'body' : 'small';
  const cells = columns.map(({ width, isNumeric }, index) => {
    const { text, note = '', isStrong } = normalizeCell(row[index]);
    const textWidth = width - 2 * CELL_PADDING;
    return {
      height:
        estimateTextHeight(text, textWidth, textStyle) +
        estimateTextHeight(note, textWidth, 'small'),
      markup: html`<div class="${isNumeric && 'numeric'}" style="width: ${width}px">
        <p class="${isStrong && 'strong'}">${text}</p>
        ${note && html`<p class="small">${note}</p>`}
      </div>`,
    };
  });
  return {
    markup: html`<div class="row ${rowType}">${cells.map((cell) => cell.markup)}</div>`,
    height: Math.max(...cells.map((cell) => cell.height)) + 2 * CELL_PADDING + 1,
  };
}

function buildTotalsBlock(totals: PdfFact[]): Block {
  const rows = totals.map(
    ({ label, value }) => html`<div><span>${label}</span><b>${value}</b></div>`,
  );
  return {
    markup: html`<div class="totals">${rows}</div>`,
    height: totals.length * TOTAL_ROW_HEIGHT,
  };
}

/** Returns one block per row. The header joins the first row, and the totals join the last. */
export function buildTableBlocks(table: PdfTable): Block[] {
  const columns = sizeColumns(table);
  const header = buildRowBlock(
    columns,
    columns.map((column) => column.label),
    'header',
  );
  const blocks = prependHeading(
    header,
    table.rows.map((row) => ({ ...buildRowBlock(columns, row, 'body'), repeatedHeader: header })),
  );
  return [
    ...blocks.slice(0, -1),
    joinBlocks([...blocks.slice(-1), buildTotalsBlock(table.totals ?? [])]),
  ];
}
