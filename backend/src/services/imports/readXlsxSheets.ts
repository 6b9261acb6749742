import { AppError } from '@tonnebook/shared/errors';
import type { Cell } from '@tonnebook/shared/imports/table';
import readExcelFile, { type CellValue } from 'read-excel-file/node';
import { buildSourceRow, type SourceSheet } from './sourceRows';
import { assertWorkbookSize } from './workbookLimits';

function convertCell(value: CellValue | null): Cell {
  if (value instanceof Date && !Number.isNaN(value.getTime()))
    return value.toISOString().slice(0, 10);
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsxSheets(bytes: Buffer): Promise<SourceSheet[]> {
  try {
    assertWorkbookSize(bytes);
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap(
        (values, index) => buildSourceRow(index + 1, values.map(convertCell)) ?? [],
      ),
    }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('import-unreadable-workbook', `The file is not an XLSX workbook: ${error}`);
  }
}
