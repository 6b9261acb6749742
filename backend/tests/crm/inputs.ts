import { EMPTY_LEAD_INPUT } from '@tonnebook/shared/crm/leads';
import { HOUR_MS } from '@tonnebook/shared/dates';
import type { Member } from '@tonnebook/shared/records/team';
import { insertRecord } from '../../../dev/fixtures/records';

export const LEAD_INPUT = { ...EMPTY_LEAD_INPUT, company: 'Öz Metal', country: 'TR' };

export const GRADE_INPUT = {
  code: 'Zorba 95/2',
  category: 'non-ferrous',
  baseMetal: 'aluminium',
  lmeMetal: 'aluminium',
  isLmePriced: false,
  hsCode: '760200',
  description: 'At least 95% metal',
  aliases: ['Z95'],
};

export function buildTaskInput(assignee: Member, overrides = {}) {
  return {
    title: 'Send the offer',
    dueAt: Date.now() + HOUR_MS,
    assigneeId: assignee.id,
    link: null,
    ...overrides,
  };
}

/** Stores only the fields of a quotation that the CRM commands read. */
export function insertQuotationStub(trader: Member, overrides) {
  const fields = {
    number: 'Q-2027-0001',
    traderId: trader.id,
    leadId: null,
    customerId: null,
    status: 'Sent',
    contractId: null,
  };
  return insertRecord(trader, 'quotations', { ...fields, ...overrides });
}
