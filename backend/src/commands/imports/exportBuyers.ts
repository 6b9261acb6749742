import type { RecordTypes } from '@tonnebook/shared/collections';
import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { EncodedFile } from '@tonnebook/shared/files';
import { restrictQueryToViewer } from '@tonnebook/shared/permissions';
import type { MemberContext } from '../../services/context';
import {
  buildMetadataColumns,
  CUSTOMER_COLUMNS,
  LEAD_COLUMNS,
} from '../../services/imports/buyerColumns';
import { buildSheet } from '../../services/spreadsheets/sheet';
import { writeXlsxFile } from '../../services/spreadsheets/writeXlsxFile';

async function listVisibleBuyers<Name extends 'leads' | 'customers'>(
  { records, member }: MemberContext,
  collection: Name,
): Promise<RecordTypes[Name][]> {
  const buyers: RecordTypes[Name][] = [];
  // The search tokens are most of a record's size, so only one page of them is held in memory.
  for await (const buyer of records.iterateRecords(restrictQueryToViewer({ collection }, member)))
    buyers.push({ ...buyer, searchTokens: undefined });
  return buyers.sort((first, second) => first.searchKey.localeCompare(second.searchKey));
}

export async function exportBuyers(
  context: MemberContext,
  { kind }: ParsedInput<'exportBuyers'>,
): Promise<EncodedFile> {
  const members = await context.records.listRecords({ collection: 'members' });
  const metadataColumns = buildMetadataColumns(members, context.tenant.timeZone);
  const sheet =
    kind === 'leads'
      ? buildSheet(
          'Leads',
          [...LEAD_COLUMNS, ...metadataColumns],
          await listVisibleBuyers(context, kind),
        )
      : buildSheet(
          'Customers',
          [...CUSTOMER_COLUMNS, ...metadataColumns],
          await listVisibleBuyers(context, kind),
        );
  return writeXlsxFile(`${sheet.name} ${context.today}`, [sheet]);
}
