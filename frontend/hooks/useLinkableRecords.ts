import type { Buyer } from '@tonnebook/shared/crm/buyers';
import type { TaskLink } from '@tonnebook/shared/crm/tasks';
import type { LinkedType } from '@tonnebook/shared/records/crm';
import { formatCountry } from '@tonnebook/shared/reference/countries';
import { combineQueryStates, type QueryState } from './data/queryState';
import { useRecords } from './data/useRecords';
import { buildCustomersQuery } from './useCustomers';
import { buildLeadsQuery } from './useLeads';
import type { ListFilters } from './useListFilters';

export interface LinkableRecord {
  link: TaskLink;
  description: string;
  /** Absent for a contract. */
  buyer?: Buyer;
}

function describeBuyer(buyer: Buyer): LinkableRecord {
  const link = { type: buyer.type, id: buyer.id, label: buyer.company };
  return { link, description: formatCountry(buyer.country), buyer };
}

/** Searches the records of `types` on the server. A converted lead is listed as its customer. */
export function useLinkableRecords(
  types: readonly LinkedType[],
  { searchText, searchToken }: ListFilters<never>,
): QueryState<LinkableRecord[]> & { hasMore: boolean } {
  const hasLeads = types.includes('Lead');
  const hasContracts = types.includes('Contract');
  const customers = useRecords(buildCustomersQuery({ searchToken }));
  const leads = useRecords(buildLeadsQuery({ searchText }), { isEnabled: hasLeads });
  const contracts = useRecords(
    {
      collection: 'contracts',
      filters: [['searchTokens', 'array-contains', searchToken]],
      orderBy: [['createdAt', 'desc']],
    },
    { isEnabled: hasContracts },
  );

  const lists = [customers, ...(hasLeads ? [leads] : []), ...(hasContracts ? [contracts] : [])];
  const records: LinkableRecord[] = [
    ...(leads.data ?? [])
      .filter((lead) => !lead.customerId)
      .map((lead) => describeBuyer({ ...lead, type: 'Lead' })),
    ...(customers.data ?? []).map((customer) => describeBuyer({ ...customer, type: 'Customer' })),
    ...(contracts.data ?? []).map(({ id, number, customerName }) => ({
      link: { type: 'Contract' as const, id, label: number },
      description: customerName,
    })),
  ].filter(({ link }) => types.includes(link.type));

  return {
    ...combineQueryStates(lists),
    // Offline, one cached list is enough to show.
    data: records.length > 0 || lists.every((list) => list.data) ? records : undefined,
    hasMore: lists.some((list) => list.hasMore),
  };
}
