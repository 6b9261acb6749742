import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildNewLead } from '@tonnebook/shared/crm/leads';
import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, it } from 'vitest';
import { insertLead } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import {
  buildCreateMetadata,
  buildUpdateMetadata,
  getClientFirestore,
  setUpRules,
} from '../support/rules';

setUpRules();

let tenant: TestTenant;
beforeAll(async () => {
  tenant = await createTestTenant();
});

function getLeadReference(author, leadId) {
  return doc(getClientFirestore(author), `tenants/${tenant.tenantId}/leads/${leadId}`);
}

function createLeadAs(author, overrides = {}) {
  const input = {
    company: 'Öz Metal',
    contactName: '',
    email: '',
    phone: '',
    country: 'TR',
    grades: ['Zorba'],
    notes: '',
    status: 'New',
    lostReason: '',
  };
  return setDoc(getLeadReference(author, randomUUID()), {
    ...buildNewLead(input, author.id, 0),
    ...buildCreateMetadata(author),
    ...overrides,
  });
}

async function updateLeadAs(author, changes) {
  const lead = await insertLead(tenant.trader);
  return updateDoc(getLeadReference(author, lead.id), {
    ...buildUpdateMetadata(author),
    ...changes,
  });
}

describe('lead write rules', () => {
  it('allows a Trader to create their own lead', () => assertSucceeds(createLeadAs(tenant.trader)));

  it('denies creating a lead for a colleague', () =>
    assertFails(createLeadAs(tenant.trader, { ownerId: tenant.colleague.id })));

  it('allows the owner to edit a lead', () =>
    assertSucceeds(updateLeadAs(tenant.trader, { notes: 'Call back' })));

  it("denies an Admin editing a Trader's lead directly", () =>
    assertFails(updateLeadAs(tenant.admin, { notes: 'Call back' })));
});
