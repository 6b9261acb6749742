import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { EMPTY_CONTACT } from '@tonnebook/shared/crm/buyers';
import { buildNewCustomer } from '@tonnebook/shared/crm/customers';
import { describe, it } from 'vitest';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { insertLead } from '../../../dev/fixtures/records';
import { describeOwnerWrites, INVALID_CONTACT_FIELDS } from '../support/ownerWrites';

const { members, createRecordAs, updateRecordAs } = describeOwnerWrites({
  collection: 'customers',
  buildFields: (owner) =>
    buildNewCustomer(
      { ...EMPTY_CONTACT, company: 'Öz Metal', country: 'TR', address: '' },
      owner.id,
    ),
  insertRecord: insertCustomer,
  validChanges: { address: 'Plot 14, GIDC, Jamnagar' },
  invalidFields: [
    ...INVALID_CONTACT_FIELDS,
    ['an address of 501 characters', { address: 'x'.repeat(501) }],
    ['an approved kycStatus', { kycStatus: 'Approved' }],
    ['a kycLinkExpiresAt', { kycLinkExpiresAt: new Date('2099-01-01') }],
    ['a kycReviewerId', { kycReviewerId: 'user-1' }],
    ['a leadId', { leadId: 'lead-1' }],
  ],
});

describe('customer write rules', () => {
  it('allows editing the contact of a customer with KYC state', () =>
    assertSucceeds(
      updateRecordAs(
        members.trader,
        { contactName: 'R. Mehta' },
        { kycStatus: 'Rejected', kycRejectionReason: 'Expired licence' },
      ),
    ));

  it("denies a customer with the id of a colleague's lead", async () => {
    const lead = await insertLead(members.colleague);

    await assertFails(createRecordAs(members.trader, {}, { recordId: lead.id }));
  });
});
