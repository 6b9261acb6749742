import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { OWNER_FIELDS, type CollectionName } from '@tonnebook/shared/collections';
import type { Member } from '@tonnebook/shared/records/team';
import { deleteDoc, deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import { beforeAll, describe, it } from 'vitest';
import { patchRecord } from '../../../dev/fixtures/records';
import { createTestTenant, type TestTenant } from '../../../dev/fixtures/testTenant';
import { buildCreateMetadata, buildUpdateMetadata, getClientFirestore, setUpRules } from './rules';

type FieldCase = [description: string, fields: object];

interface OwnerWriteSubject {
  collection: CollectionName;
  /** The fields of a valid new record that `owner` owns. */
  buildFields(owner: Member): object | Promise<object>;
  insertRecord(owner: Member, overrides?: object): Promise<{ id: string }>;
  validChanges: object;
  /** Denied both in a new record and in an edit. */
  invalidFields: FieldCase[];
}

const PAST_DATE = new Date('2020-01-01');
const INVALID_METADATA: FieldCase[] = [
  ['an unknown key', { plan: 'enterprise' }],
  ['another tenantId', { tenantId: 'other-tenant' }],
  ["another member's updatedBy", { updatedBy: 'other-user' }],
  ['a client-chosen createdAt', { createdAt: PAST_DATE }],
  ['a client-chosen updatedAt', { updatedAt: PAST_DATE }],
  ['a skipped version', { version: 7 }],
];

export const INVALID_CONTACT_FIELDS: FieldCase[] = [
  ['an empty company', { company: '' }],
  ['a company of 121 characters', { company: 'x'.repeat(121) }],
  ['a numeric contactName', { contactName: 5 }],
  ['an email of 255 characters', { email: 'x'.repeat(255) }],
  ['two addresses in email', { email: 'a@test.example, b@test.example' }],
  ['a null phone', { phone: null }],
  ['a country name', { country: 'India' }],
  ['searchTokens that are not a list', { searchTokens: 'oz' }],
  ['a map in searchTokens', { searchTokens: [{ toMillis: 1 }] }],
  ['a number in searchTokens', { searchTokens: [5] }],
  ['150,001 characters of searchTokens', { searchTokens: ['x'.repeat(150_001)] }],
  ['2,001 searchTokens', { searchTokens: Array(2001).fill('x') }],
];

/**
 * Registers the tests that hold for every owner-written collection, and returns functions with
 * which the calling file tests the rules of its own collection. Records belong to the Trader.
 */
export function describeOwnerWrites(subject: OwnerWriteSubject) {
  const { collection, validChanges } = subject;
  const ownerField = OWNER_FIELDS[collection];
  const members = {} as TestTenant & { otherTenantAdmin: Member };
  setUpRules();
  beforeAll(async () => {
    Object.assign(members, await createTestTenant(), {
      otherTenantAdmin: (await createTestTenant()).admin,
    });
  });

  function getReference(author: Member | null, recordId: string, tenantId = members.tenantId) {
    return doc(getClientFirestore(author), `tenants/${tenantId}/${collection}/${recordId}`);
  }

  async function createRecordAs(
    author: Member | null,
    overrides = {},
    { owner = members.trader, recordId = randomUUID() as string } = {},
  ) {
    const metadata = { ...buildCreateMetadata(author ?? owner), tenantId: owner.tenantId };
    return setDoc(getReference(author, recordId, owner.tenantId), {
      ...(await subject.buildFields(owner)),
      ...metadata,
      ...overrides,
    });
  }

  async function updateRecordAs(author: Member | null, changes: object, storedOverrides?: object) {
    const { id } = await subject.insertRecord(members.trader, storedOverrides);
    return updateDoc(getReference(author, id), {
      ...buildUpdateMetadata(author ?? members.trader),
      ...changes,
    });
  }

  describe(`owner writes to ${collection}`, () => {
    it.each(['trader', 'manager', 'admin'])('allows the %s to create their own record', (name) =>
      assertSucceeds(createRecordAs(members[name], {}, { owner: members[name] })),
    );

    it('allows the owner to edit', () =>
      assertSucceeds(updateRecordAs(members.trader, validChanges)));

    describe.each(['colleague', 'manager', 'admin', 'otherTenantAdmin', 'signedOutUser'])(
      'by the %s',
      (name) => {
        it('denies creating a record for the Trader', () =>
          assertFails(createRecordAs(members[name] ?? null)));

        it("denies editing the Trader's record", () =>
          assertFails(updateRecordAs(members[name] ?? null, validChanges)));
      },
    );

    it("denies another tenant's Admin creating their own record here", () =>
      assertFails(
        createRecordAs(members.otherTenantAdmin, { [ownerField]: members.otherTenantAdmin.id }),
      ));

    it.each(['has space', '__prefixed', 'x'.repeat(129)])(
      'denies an id that commands reject, case %#',
      (recordId) => assertFails(createRecordAs(members.trader, {}, { recordId })),
    );

    it('denies a deactivated owner', async () => {
      const { admin, trader } = await createTestTenant();
      await patchRecord(admin, 'members', trader.id, { active: false });

      await assertFails(createRecordAs(trader, {}, { owner: trader }));
    });

    it('denies the owner reassigning the record', () =>
      assertFails(updateRecordAs(members.trader, { [ownerField]: members.colleague.id })));

    it('denies a colleague reassigning the record to themselves', () =>
      assertFails(updateRecordAs(members.colleague, { [ownerField]: members.colleague.id })));

    it('denies removing a field', () =>
      assertFails(
        updateRecordAs(members.trader, { [Object.keys(validChanges)[0]]: deleteField() }),
      ));

    it.each(['trader', 'admin'])('denies the %s deleting the record', async (name) => {
      const { id } = await subject.insertRecord(members.trader);

      await assertFails(deleteDoc(getReference(members[name], id)));
    });

    describe.each([...INVALID_METADATA, ...subject.invalidFields])(
      'with %s',
      (_description, fields) => {
        it('denies a create', () => assertFails(createRecordAs(members.trader, fields)));

        it('denies an edit', () => assertFails(updateRecordAs(members.trader, fields)));
      },
    );
  });

  return { members, createRecordAs, updateRecordAs };
}
