import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { EncodedFile } from '@tonnebook/shared/files';
import type { MemberContext } from '../../services/context';
import { getPerformanceReport } from '../../services/performance/report';
import { buildPerformanceSheets } from '../../services/performance/sheets';
import { writeXlsxFile } from '../../services/spreadsheets/writeXlsxFile';

export async function exportPerformance(
  context: MemberContext,
  input: ParsedInput<'exportPerformance'>,
): Promise<EncodedFile> {
  const report = await getPerformanceReport(context, input);
  const sheets = buildPerformanceSheets(report, context.tenant.baseCurrency);
  return writeXlsxFile(`Performance-${input.month}`, sheets);
}
