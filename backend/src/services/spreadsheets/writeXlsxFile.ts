import type { EncodedFile } from '@tonnebook/shared/files';
import type { Cell, Row } from 'write-excel-file/node';
import type { ColumnType, Sheet } from './sheet';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const TOTAL_LABEL = 'Total';
const HEADER_BACKGROUND_COLOR = '#E6EBF2';
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;
/** Leaves space for thousands separators and bold text. */
const COLUMN_PADDING = 5;

const CELL_FORMATS: Record<ColumnType, string | undefined> = {
  text: '@',
  date: 'd mmm yyyy',
  integer: '#,##0',
  money: '#,##0.00',
  tonnes: '#,##0.000',
  decimal: undefined,
};

function buildCell(text: string, type: ColumnType): Cell {
  if (text === '') return null;
  const format = CELL_FORMATS[type];
  if (type === 'text') return { type: String, value: text, format };
  if (type === 'date') return { type: Date, value: new Date(text), format };
  return { type: Number, value: Number(text), format };
}

function buildHeaderRow({ columns }: Sheet): Row {
  return columns.map(({ header, type }) => ({
    type: String,
    value: header,
    fontWeight: 'bold',
    backgroundColor: HEADER_BACKGROUND_COLOR,
    align: type === 'text' ? 'left' : 'right',
  }));
}

function buildTotalRow({ columns }: Sheet): Row {
  const style = { fontWeight: 'bold', topBorderStyle: 'thin' } as const;
  return columns.map(({ type, total }, columnIndex): Cell => {
    if (total !== null)
      return { ...style, type: Number, value: Number(total), format: CELL_FORMATS[type] };
    return columnIndex === 0 ? { ...style, type: String, value: TOTAL_LABEL } : style;
  });
}

function buildRows(sheet: Sheet): Row[] {
  const { columns, rows } = sheet;
  return [
    buildHeaderRow(sheet),
    ...rows.map((cells) => columns.map(({ type }, index) => buildCell(cells[index] ?? '', type))),
    ...(columns.some(({ total }) => total !== null) ? [buildTotalRow(sheet)] : []),
  ];
}

function calculateColumnWidths({ columns, rows }: Sheet): { width: number }[] {
  return columns.map(({ header, total }, index) => {
    const maxLength = rows.reduce(
      (length, cells) => Math.max(length, cells[index]?.length ?? 0),
      Math.max(header.length, total?.length ?? 0),
    );
    const width = Math.max(maxLength + COLUMN_PADDING, MIN_COLUMN_WIDTH);
    return { width: Math.min(width, MAX_COLUMN_WIDTH) };
  });
}

/** Writes `${baseName}.xlsx` with typed cells, a frozen header, column widths and totals. */
export async function writeXlsxFile(
  baseName: string,
  sheets: readonly Sheet[],
): Promise<EncodedFile> {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const buffer = await writeExcelFile(
    sheets.map((sheet) => ({
      sheet: sheet.name,
      data: buildRows(sheet),
      columns: calculateColumnWidths(sheet),
      stickyRowsCount: 1,
    })),
  ).toBuffer();
  return {
    fileName: `${baseName}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    base64: buffer.toString('base64'),
  };
}
