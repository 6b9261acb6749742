import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildNewOffer } from '@tonnebook/shared/portal/offers';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { DEFAULT_OFFER_INPUT, insertOffer } from '../../../dev/fixtures/offers';
import { createTestTenant } from '../../../dev/fixtures/testTenant';
import {
  buildCreateMetadata,
  buildUpdateMetadata,
  getClientFirestore,
  setUpRules,
} from '../support/rules';

setUpRules();

const { trader: owner, colleague, manager, admin } = await createTestTenant();
const otherTenant = await createTestTenant();

function getOfferReference(caller, offerId: string) {
  return doc(getClientFirestore(caller), `tenants/${owner.tenantId}/offers/${offerId}`);
}

/** The offer belongs to `owner`, whoever the caller is. */
function createOfferAs(caller, overrides = {}) {
  return setDoc(getOfferReference(caller, randomUUID()), {
    ...buildNewOffer(DEFAULT_OFFER_INPUT, owner.id),
    ...buildCreateMetadata(caller ?? owner),
    tenantId: owner.tenantId,
    ...overrides,
  });
}

async function updateOfferAs(caller, changes: object = { isPublic: true }) {
  const { id } = await insertOffer(owner);
  return updateDoc(getOfferReference(caller, id), {
    ...buildUpdateMetadata(caller ?? owner),
    ...changes,
  });
}

async function deleteOfferAs(caller) {
  return deleteDoc(getOfferReference(caller, (await insertOffer(owner)).id));
}

describe('offer writes by the owner', () => {
  it('allows creating', () => assertSucceeds(createOfferAs(owner)));

  it('allows editing every field of the form', () =>
    assertSucceeds(
      updateOfferAs(owner, {
        title: 'Tense',
        description: 'Dry',
        grade: 'Tense',
        tonnes: '24.380',
        port: 'Sohar',
        incoterm: '',
        price: null,
        currency: 'EUR',
        photos: Array(10).fill('url'),
        contactPhone: '+971501234567',
        isPublic: true,
      }),
    ));

  it('denies deleting', () => assertFails(deleteOfferAs(owner)));

  describe.each([
    ['a slug', { slug: 'chosen' }],
    ['another owner', { ownerId: colleague.id }],
    ['an unknown field', { isFeatured: true }],
    ['an empty title', { title: '' }],
    ['eleven photos', { photos: Array(11).fill('url') }],
    ['tonnes that are not a decimal', { tonnes: 'many' }],
    ['a numeric price', { price: 2150 }],
    ['an overlong phone number', { contactPhone: '1'.repeat(41) }],
  ])('with %s', (_description, fields) => {
    it('denies creating', () => assertFails(createOfferAs(owner, fields)));
    it('denies editing', () => assertFails(updateOfferAs(owner, fields)));
  });
});

describe.each([
  ['a signed-out caller', null],
  ["another tenant's Admin", otherTenant.admin],
  ['a colleague', colleague],
  ['a Manager', manager],
  ['an Admin', admin],
])("writes to a Trader's offer by %s", (_description, caller) => {
  it('denies creating', () => assertFails(createOfferAs(caller)));
  it('denies editing', () => assertFails(updateOfferAs(caller)));
  it('denies deleting', () => assertFails(deleteOfferAs(caller)));
});

describe("creating the caller's own offer", () => {
  it.each([manager, admin])('is allowed for the $role role', (caller) =>
    assertSucceeds(createOfferAs(caller, { ownerId: caller.id })),
  );

  it("is denied for another tenant's Admin", () =>
    assertFails(createOfferAs(otherTenant.admin, { ownerId: otherTenant.admin.id })));
});
