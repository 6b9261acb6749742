import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { EncodedFile } from '@tonnebook/shared/files';
import { listCommissionReports } from '../../services/commission/reports';
import { buildLineSheet, buildTraderSheet } from '../../services/commission/sheets';
import type { MemberContext } from '../../services/context';
import { writeCsvFile } from '../../services/spreadsheets/writeCsvFile';
import { writeXlsxFile } from '../../services/spreadsheets/writeXlsxFile';

export async function exportCommission(
  context: MemberContext,
  { range, format }: ParsedInput<'exportCommission'>,
): Promise<EncodedFile> {
  const { baseCurrency } = context.tenant;
  const reports = await listCommissionReports(context, range);
  const { firstMonth, lastMonth } = range;
  const baseName = `Commission-${firstMonth}${firstMonth === lastMonth ? '' : `-to-${lastMonth}`}`;
  const lineSheet = buildLineSheet(reports, baseCurrency);
  return format === 'csv'
    ? writeCsvFile(baseName, lineSheet)
    : writeXlsxFile(baseName, [buildTraderSheet(reports, baseCurrency), lineSheet]);
}
