import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { submitKyc } from '../../../dev/fixtures/kyc';
import { createTestTenant } from '../../../dev/fixtures/testTenant';
import { getPrivateCollection } from '../../src/services/references';
import { buildUpdateMetadata, getClientFirestore, setUpRules } from '../support/rules';

setUpRules();

const { tenantId, trader, admin } = await createTestTenant();

async function updateOwnCustomer(owner, changes: object) {
  const { id } = await insertCustomer(owner);
  const reference = doc(getClientFirestore(owner), `tenants/${tenantId}/customers/${id}`);
  return updateDoc(reference, { ...buildUpdateMetadata(owner), ...changes });
}

describe.each([trader, admin])('KYC rules for a $role who owns the customer', (owner) => {
  it('allows editing a contact field', () =>
    assertSucceeds(updateOwnCustomer(owner, { address: 'Plot 18' })));

  it.each([
    { kycStatus: 'Approved' },
    { kycRejectionReason: 'None' },
    { kycReviewerId: admin.id },
    { kycLinkExpiresAt: null },
  ])('denies writing %o', (changes) => assertFails(updateOwnCustomer(owner, changes)));

  it('denies reading the submitted data', async () => {
    const { customerId } = await submitKyc(owner, await insertCustomer(owner));
    const { path } = getPrivateCollection(tenantId, 'kycCases').doc(customerId);

    await assertFails(getDoc(doc(getClientFirestore(owner), path)));
  });
});
