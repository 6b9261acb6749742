import type { Member } from '@tonnebook/shared/records/team';
import { insertLead } from '../../../dev/fixtures/records';
import { generateEmailAddress } from '../../../dev/fixtures/testTenant';

/** Returns a `sendComposedEmail` input for a new lead of `owner`, with a unique recipient. */
export async function prepareComposedEmail(owner: Member) {
  return {
    to: generateEmailAddress('buyer'),
    subject: 'Zorba for March',
    body: 'Dear Rahul,\n\nWe have 75 t ready.',
    related: { collection: 'leads' as const, id: (await insertLead(owner)).id },
  };
}
