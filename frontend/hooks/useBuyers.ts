import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { useRecord } from './data/useRecord';

/** The customer with `buyerId`, or else the lead. `undefined` while loading and when there is none. */
export function useBuyer(buyerId: string | null | undefined): Buyer | undefined {
  const customer = useRecord('customers', buyerId).data;
  const lead = useRecord('leads', buyerId).data;
  if (customer) return { ...customer, type: 'Customer' };
  return lead ? { ...lead, type: 'Lead' } : undefined;
}
