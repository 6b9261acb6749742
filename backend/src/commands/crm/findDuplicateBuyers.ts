import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { buildCompanyKey } from '@tonnebook/shared/crm/duplicates';
import { isManager } from '@tonnebook/shared/permissions';
import { LINKED_COLLECTIONS, type BuyerType } from '@tonnebook/shared/records/crm';
import type { MemberContext } from '../../services/context';
import type { RecordReader } from '../../services/recordReader';

const MAX_MATCHES_PER_QUERY = 5;

async function listMatches(
  records: RecordReader,
  type: BuyerType,
  { company, email, phone }: ParsedInput<'findDuplicateBuyers'>,
): Promise<Buyer[]> {
  const filters = [
    ['searchKey', '==', buildCompanyKey(company)],
    ['email', '==', email],
    ['phone', '==', phone],
  ] as const;
  const matchLists = await Promise.all(
    filters
      .filter(([, , value]) => value !== '')
      .map((filter) =>
        records.listRecords(
          { collection: LINKED_COLLECTIONS[type], filters: [filter] },
          MAX_MATCHES_PER_QUERY,
        ),
      ),
  );
  return matchLists.flat().map((record) => ({ ...record, type }));
}

export async function findDuplicateBuyers(
  { records, member }: MemberContext,
  input: ParsedInput<'findDuplicateBuyers'>,
): Promise<CommandResult<'findDuplicateBuyers'>> {
  const matchLists = await Promise.all([
    listMatches(records, 'Lead', input),
    listMatches(records, 'Customer', input),
  ]);
  // A customer replaces the lead that it was converted from.
  const buyers = [...new Map(matchLists.flat().map((buyer) => [buyer.id, buyer])).values()];
  const visibleBuyers = buyers.filter(({ ownerId }) => isManager(member) || ownerId === member.id);
  return {
    matches: visibleBuyers.map(({ type, id, company }) => ({ type, id, company })),
    hasHiddenMatch: visibleBuyers.length < buyers.length,
  };
}
