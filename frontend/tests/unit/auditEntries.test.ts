import { describe, expect, it } from 'vitest';
import {
  findRecordPath,
  getRecordName,
  getRecordTypeName,
} from '../../services/audit/entrySubjects';
import { listFieldChanges } from '../../services/audit/fieldChanges';

const MEMBER_NAMES = { 'user-1': 'Omar Haddad', 'user-2': 'Wei Lim' };
const CONTEXT = { baseCurrency: 'AED', getMemberName: (memberId) => MEMBER_NAMES[memberId] };

function buildEntry(overrides) {
  return { action: 'update', entityId: 'record-1', entityLabel: '', subject: {}, ...overrides };
}

function describeChanges(before, after) {
  return listFieldChanges(buildEntry({ before, after, subject: { currency: 'USD' } }), CONTEXT).map(
    (change) => `${change.label}: ${change.before} → ${change.after}`,
  );
}

describe('listFieldChanges', () => {
  it.each([
    ['status', 'Open', 'InShipment', 'Status: Open → In shipment'],
    ['status', 'CarriedForward', 'Credited', 'Status: Carried forward → Credited'],
    ['ownerId', 'user-1', 'user-2', 'Owner: Omar Haddad → Wei Lim'],
    ['country', 'IN', 'PK', expect.stringMatching(/India → .*Pakistan$/)],
    ['paid', '0', '1234567890.12', 'Paid: USD 0.00 → USD 1,234,567,890.12'],
    ['amountBase', '1', '-242.66', 'Amount: AED 1.00 → AED -242.66'],
    ['fxToBase', '3.67', '3.6725', 'Exchange rate: 1 USD = 3.67 AED → 1 USD = 3.6725 AED'],
    ['deliveredAt', null, '2026-04-09', 'Delivered:  → 9 Apr 2026'],
    ['closedAt', null, Number(new Date(2026, 2, 5, 14, 30)), 'Closed:  → 5 Mar 2026, 14:30'],
    ['active', true, false, 'Active: Yes → No'],
    ['logoUrl', 'https://a.example/1', 'https://a.example/2', 'Logo: 1 image → Replaced'],
  ])('describes a change of %s', (fieldName, before, after, expected) => {
    expect(describeChanges({ [fieldName]: before }, { [fieldName]: after })).toEqual([expected]);
  });

  it('shows only the changed fields of a nested object', () => {
    const bankDetails = { bankName: 'Creek Bank', accountNumber: 'AE07 0331' };

    const changes = describeChanges(
      { bankDetails },
      { bankDetails: { ...bankDetails, accountNumber: 'AE99 0260' } },
    );

    expect(changes).toEqual(['IBAN or account number: AE07 0331 → AE99 0260']);
  });

  it('shows only the changed line of a document', () => {
    const line = { grade: 'Zorba', tonnes: '75', unitPrice: '2150', lme: null };

    const changes = describeChanges(
      { lines: [line, line] },
      { lines: [line, { ...line, tonnes: '25' }] },
    );

    expect(changes).toEqual([
      'Line 2: 75.000 t Zorba at USD 2,150.00 → 25.000 t Zorba at USD 2,150.00',
    ]);
  });

  it('matches prices by date when an earlier day is inserted', () => {
    const point = { date: '2026-03-03', price: '9400' };

    const changes = describeChanges(
      { points: [point] },
      { points: [{ date: '2026-03-02', price: '9412.5' }, point] },
    );

    expect(changes).toEqual(['2 Mar 2026:  → USD 9,412.50']);
  });

  it('hides record ids, derived fields and fields that this version does not know', () => {
    const after = { contractId: 'id-1', balanceCents: 5, inspectionId: 'id-2', samples: [{}] };

    expect(describeChanges(null, after)).toEqual([]);
  });
});

describe('getRecordName', () => {
  it.each([
    ['commissionPayouts', '', { traderId: 'user-1', month: '2026-03' }, 'Omar Haddad · March 2026'],
    ['priceEntries', '', { metal: 'copper', month: '2026-03' }, 'Copper · March 2026'],
    ['exchangeRates', '', { fromCurrency: 'USD', toCurrency: 'AED' }, 'USD/AED'],
    ['shipments', 'SC-0012', { traderId: 'user-1', sequenceNumber: 2 }, 'SC-0012 · Shipment 2'],
  ])('names a record of %s', (entity, entityLabel, subject, expected) => {
    expect(getRecordName(buildEntry({ entity, entityLabel, subject }), CONTEXT)).toBe(expected);
  });
});

describe('getRecordTypeName', () => {
  it('does not show the name of an unknown collection', () => {
    expect(getRecordTypeName('inspectionReports')).toBe('Record');
  });
});

describe('findRecordPath', () => {
  it.each([
    [{ entity: 'contracts' }, '/contracts/record-1'],
    [{ entity: 'leads', action: 'delete' }, undefined],
    [{ entity: 'payments', action: 'delete', subject: { receivableId: 'r' } }, '/receivables/r'],
    [{ entity: 'notes', subject: { linkedType: 'Customer', linkedId: 'c' } }, '/customers/c'],
    [{ entity: 'commissionMonths' }, '/commission'],
    [{ entity: 'members' }, undefined],
  ])('gives a Manager, for %j, %s', (overrides, expected) => {
    expect(findRecordPath(buildEntry(overrides), 'Manager')).toBe(expected);
  });
});
