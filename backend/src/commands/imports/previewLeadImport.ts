import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { buildGradeCatalogue } from '@tonnebook/shared/crm/gradeCatalogue';
import { reviewLeadRows } from '@tonnebook/shared/imports/leadRows';
import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import type { MemberContext } from '../../services/context';
import { parseLeadFile } from '../../services/imports/parseImportFile';
import { findStoredDuplicateKeys } from '../../services/imports/storedMatches';

export async function previewLeadImport(
  { records }: MemberContext,
  input: ParsedInput<'previewLeadImport'>,
): Promise<CommandResult<'previewLeadImport'>> {
  const catalogue = buildGradeCatalogue(await records.listRecords({ collection: 'grades' }));
  const activeGrades = catalogue.filter((grade) => !grade.isArchived);
  const preview = await parseLeadFile(input, activeGrades);
  const storedKeys = await findStoredDuplicateKeys(records, listReadyRecords(preview.rows));
  return { ...preview, rows: reviewLeadRows(preview.rows, storedKeys) };
}
