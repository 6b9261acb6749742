import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildNewTask } from '@tonnebook/shared/crm/tasks';
import { encodeDocument } from '@tonnebook/shared/documentCodec';
import { serverTimestamp } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { buildLeadLink, insertCustomer, insertTask } from '../../../dev/fixtures/crm';
import { insertLead, insertRecord } from '../../../dev/fixtures/records';
import { describeOwnerWrites } from '../support/ownerWrites';

const NEW_DUE_DATE = new Date('2099-01-01');
const COMPLETION = { done: true, completedAt: serverTimestamp(), isReminderPending: false };
const LINKED_RECORD_FACTORIES = {
  Lead: insertLead,
  Customer: insertCustomer,
  Contract: (owner) => insertRecord(owner, 'contracts', { traderId: owner.id }),
};

const { members, createRecordAs, updateRecordAs } = describeOwnerWrites({
  collection: 'tasks',
  buildFields: (owner) =>
    encodeDocument(
      buildNewTask({ title: 'Call', dueAt: Date.now(), assigneeId: owner.id, link: null }),
    ),
  insertRecord: insertTask,
  validChanges: { title: 'Call again' },
  invalidFields: [
    ['an empty title', { title: '' }],
    ['a title of 201 characters', { title: 'x'.repeat(201) }],
    ['a linkedLabel of 201 characters', { linkedLabel: 'x'.repeat(201) }],
    ['a dueAt that is text', { dueAt: '2099-01-01' }],
    ['a dueAt in the year 9999', { dueAt: new Date('9999-12-31') }],
    ['a numeric done', { done: 0 }],
    ['completedAt on an open task', { completedAt: serverTimestamp() }],
    ['a completion without completedAt', { ...COMPLETION, completedAt: null }],
    ['a backdated completion', { ...COMPLETION, completedAt: new Date('2020-01-01') }],
    ['a completion that keeps its reminder', { ...COMPLETION, isReminderPending: true }],
    ['a new dueAt without a reminder', { dueAt: NEW_DUE_DATE, isReminderPending: false }],
    ['a linkedId without a linkedType', { linkedId: 'lead-1' }],
    ['an unknown linkedType', { linkedType: 'Payment', linkedId: 'payment-1' }],
    ['a link to a missing lead', { linkedType: 'Lead', linkedId: 'missing' }],
  ],
});

describe('task write rules', () => {
  it('allows completing a task at the request time', () =>
    assertSucceeds(updateRecordAs(members.trader, COMPLETION)));

  it.each([true, false])('allows reopening a task with isReminderPending %s', (isReminderPending) =>
    assertSucceeds(
      updateRecordAs(
        members.trader,
        { done: false, completedAt: null, isReminderPending },
        { done: true, completedAt: Date.now() },
      ),
    ),
  );

  it('allows snoozing a task whose reminder was sent', () =>
    assertSucceeds(
      updateRecordAs(
        members.trader,
        { dueAt: NEW_DUE_DATE, isReminderPending: true },
        { isReminderPending: false },
      ),
    ));

  it('denies repeating a reminder without moving dueAt', () =>
    assertFails(
      updateRecordAs(members.trader, { isReminderPending: true }, { isReminderPending: false }),
    ));

  describe.each(Object.entries(LINKED_RECORD_FACTORIES))(
    'linked to a %s',
    (linkedType, insertLinkedRecord) => {
      it("allows the Trader's own record", async () => {
        const { id } = await insertLinkedRecord(members.trader);

        await assertSucceeds(createRecordAs(members.trader, { linkedType, linkedId: id }));
      });

      it("denies a colleague's record", async () => {
        const { id } = await insertLinkedRecord(members.colleague);

        await assertFails(createRecordAs(members.trader, { linkedType, linkedId: id }));
      });

      it("allows a Manager's own task on a Trader's record", async () => {
        const { id } = await insertLinkedRecord(members.trader);

        await assertSucceeds(
          createRecordAs(members.manager, { linkedType, linkedId: id }, { owner: members.manager }),
        );
      });
    },
  );

  it("allows completing an assigned task that is linked to a colleague's lead", async () => {
    const lead = await insertLead(members.colleague);

    await assertSucceeds(updateRecordAs(members.trader, COMPLETION, buildLeadLink(lead)));
  });
});
