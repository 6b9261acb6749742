import type { QueryDefinition } from '../query';
import { OPEN_LEAD_STATUSES } from '../records/crm';
import type { QuotationStatus } from '../records/quotation';

/** A quotation in one of these statuses is open until it has its contract. */
export const OPEN_QUOTATION_STATUSES: readonly QuotationStatus[] = ['Draft', 'Sent', 'Accepted'];

type OpenWorkQueries = {
  [Name in 'leads' | 'customers' | 'tasks' | 'quotations']: QueryDefinition<Name>;
};

/** The records that change owner when all of a member's work is reassigned. */
export function buildOpenWorkQueries(memberId: string): OpenWorkQueries {
  return {
    leads: {
      collection: 'leads',
      filters: [
        ['status', 'in', OPEN_LEAD_STATUSES],
        ['ownerId', '==', memberId],
      ],
    },
    customers: { collection: 'customers', filters: [['ownerId', '==', memberId]] },
    tasks: {
      collection: 'tasks',
      filters: [
        ['done', '==', false],
        ['assigneeId', '==', memberId],
      ],
    },
    quotations: {
      collection: 'quotations',
      filters: [
        ['status', 'in', OPEN_QUOTATION_STATUSES],
        ['contractId', '==', null],
        ['traderId', '==', memberId],
      ],
    },
  };
}
