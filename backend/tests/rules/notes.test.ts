import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildNewNote } from '@tonnebook/shared/crm/notes';
import { describe, it } from 'vitest';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { insertLead, insertRecord } from '../../../dev/fixtures/records';
import { describeOwnerWrites } from '../support/ownerWrites';

async function buildFields(owner) {
  return buildNewNote({ ...(await insertLead(owner)), type: 'Lead' }, 'Wants 50 t', owner.id);
}

const { members, createRecordAs, updateRecordAs } = describeOwnerWrites({
  collection: 'notes',
  buildFields,
  insertRecord: async (owner, overrides) =>
    insertRecord(owner, 'notes', { ...(await buildFields(owner)), ...overrides }),
  validChanges: { text: 'Wants 75 t' },
  invalidFields: [
    ['empty text', { text: '' }],
    ['text of 4,001 characters', { text: 'x'.repeat(4001) }],
    ['numeric text', { text: 5 }],
    ["another member's authorId", { authorId: 'other-user' }],
    ['a link to a missing lead', { linkedId: 'missing' }],
    ['a link to a contract', { linkedType: 'Contract' }],
  ],
});

describe('note write rules', () => {
  it("allows a note on the author's own customer", async () => {
    const customer = await insertCustomer(members.trader);

    await assertSucceeds(
      createRecordAs(members.trader, { linkedType: 'Customer', linkedId: customer.id }),
    );
  });

  it("denies a note on a colleague's lead", async () => {
    const lead = await insertLead(members.colleague);

    await assertFails(createRecordAs(members.trader, { linkedId: lead.id }));
  });

  it("denies a Manager's direct note on a Trader's lead, which the Trader could not read", async () => {
    const lead = await insertLead(members.trader);

    await assertFails(
      createRecordAs(members.manager, { linkedId: lead.id }, { owner: members.manager }),
    );
  });

  it("denies the lead's owner rewriting a Manager's note", () =>
    assertFails(
      updateRecordAs(members.trader, { text: 'Approved' }, { authorId: members.manager.id }),
    ));
});
