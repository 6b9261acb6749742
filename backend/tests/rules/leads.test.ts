import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildNewLead, EMPTY_LEAD_INPUT } from '@tonnebook/shared/crm/leads';
import { serverTimestamp } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { insertCustomer } from '../../../dev/fixtures/crm';
import { insertLead } from '../../../dev/fixtures/records';
import { describeOwnerWrites, INVALID_CONTACT_FIELDS } from '../support/ownerWrites';

const INPUT = { ...EMPTY_LEAD_INPUT, company: 'Öz Metal', country: 'TR', grades: ['Zorba'] };

const { members, createRecordAs, updateRecordAs } = describeOwnerWrites({
  collection: 'leads',
  buildFields: (owner) => buildNewLead(INPUT, owner.id, 0),
  insertRecord: insertLead,
  validChanges: { notes: 'Call back' },
  invalidFields: [
    ...INVALID_CONTACT_FIELDS,
    ['11 grades', { grades: Array(11).fill('Zorba') }],
    ['a grade that is not text', { grades: [{ code: 'Zorba' }] }],
    ['a numeric grade', { grades: [5] }],
    ['a null grade', { grades: [null] }],
    ['notes of 4,001 characters', { notes: 'x'.repeat(4001) }],
    ['an unknown status', { status: 'Archived' }],
    ['Lost without a reason', { status: 'Lost', closedAt: serverTimestamp() }],
    ['Won without closedAt', { status: 'Won' }],
    ['a backdated closedAt', { status: 'Won', closedAt: new Date('2020-01-01') }],
    ['closedAt on an open lead', { closedAt: serverTimestamp() }],
    ['a customerId', { customerId: 'customer-1' }],
  ],
});

describe('lead write rules', () => {
  it('allows the longest input that the form accepts', () => {
    const company = 'شركة الخليج لتجارة المعادن والخردة '.repeat(4).slice(0, 120);
    const grades = Array.from({ length: 10 }, (_, index) => String(index).repeat(60));
    const fields = buildNewLead(
      { ...INPUT, company, grades, notes: 'ş'.repeat(4000) },
      members.trader.id,
      0,
    );

    return assertSucceeds(createRecordAs(members.trader, fields));
  });

  it.each([
    ['no grades', { grades: [] }],
    ['a name with no search token', { company: '***' }],
    ['an apostrophe and a plus in the email', { email: "o'neil+scrap@oz-metal.example" }],
  ])('allows a lead with %s', (_description, input) =>
    assertSucceeds(
      createRecordAs(members.trader, buildNewLead({ ...INPUT, ...input }, members.trader.id, 0)),
    ),
  );

  it('allows losing a lead with a reason at the request time', () =>
    assertSucceeds(
      updateRecordAs(members.trader, {
        status: 'Lost',
        lostReason: 'Price',
        closedAt: serverTimestamp(),
      }),
    ));

  it('allows editing a Won lead without touching closedAt', () =>
    assertSucceeds(updateRecordAs(members.trader, { notes: 'Repeat buyer' }, { status: 'Won' })));

  it('allows reopening a lead with closedAt cleared', () =>
    assertSucceeds(
      updateRecordAs(members.trader, { status: 'New', closedAt: null }, { status: 'Won' }),
    ));

  it('denies reopening a lead that keeps closedAt', () =>
    assertFails(updateRecordAs(members.trader, { status: 'New' }, { status: 'Won' })));

  it("denies a lead with the id of a colleague's customer", async () => {
    const customer = await insertCustomer(members.colleague);

    await assertFails(createRecordAs(members.trader, {}, { recordId: customer.id }));
  });
});
