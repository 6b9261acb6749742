import { randomUUID } from 'node:crypto';
import { crmCommands } from '@tonnebook/shared/commands/crm';
import { insertCustomer, insertNote, insertTask } from '../../../dev/fixtures/crm';
import { insertLead } from '../../../dev/fixtures/records';
import { buildTaskInput, GRADE_INPUT, LEAD_INPUT } from '../crm/inputs';
import { describeCommandAccess } from '../support/commandAccess';

const MANAGERS = ['Admin', 'Manager'];
const EVERYONE = ['Admin', 'Manager', 'Trader'];

const prepareLeadId = async ({ trader }) => ({ leadId: (await insertLead(trader)).id });
const prepareCustomerId = async ({ trader }) => ({ customerId: (await insertCustomer(trader)).id });
const prepareTaskId = async ({ trader }) => ({ taskId: (await insertTask(trader)).id });
const prepareNoteId = async ({ trader }) => ({
  noteId: (await insertNote(trader, await insertLead(trader))).id,
});

function buildRecordCase(allowedRoles, prepareIds, otherInput = {}) {
  return {
    allowedRoles,
    takesRecordId: true,
    prepareInput: async (tenant) => ({ ...(await prepareIds(tenant)), ...otherInput }),
  };
}

describeCommandAccess(crmCommands, {
  createLead: buildRecordCase(MANAGERS, ({ trader }) => ({
    leadId: randomUUID(),
    ownerId: trader.id,
    lead: LEAD_INPUT,
  })),
  updateLead: buildRecordCase(MANAGERS, prepareLeadId, { version: 1, changes: { notes: 'Call' } }),
  convertLead: buildRecordCase(EVERYONE, prepareLeadId),
  deleteLead: buildRecordCase(['Admin', 'Trader'], prepareLeadId),
  updateCustomer: buildRecordCase(MANAGERS, prepareCustomerId, {
    version: 1,
    changes: { address: 'Plot 14' },
  }),
  deleteCustomer: buildRecordCase(['Admin', 'Trader'], prepareCustomerId),
  findDuplicateBuyers: {
    allowedRoles: EVERYONE,
    takesRecordId: false,
    prepareInput: () => LEAD_INPUT,
  },
  reassignBuyers: buildRecordCase(MANAGERS, async ({ trader, colleague }) => ({
    buyerIds: [(await insertLead(trader)).id],
    ownerId: colleague.id,
  })),
  reassignMemberWork: buildRecordCase(MANAGERS, ({ trader, colleague }) => ({
    memberId: trader.id,
    ownerId: colleague.id,
  })),
  createNote: buildRecordCase(MANAGERS, async ({ trader }) => ({
    noteId: randomUUID(),
    buyerId: (await insertLead(trader)).id,
    text: 'Call',
  })),
  updateNote: buildRecordCase(MANAGERS, prepareNoteId, { version: 1, text: 'Call' }),
  deleteNote: buildRecordCase(EVERYONE, prepareNoteId),
  createTask: buildRecordCase(MANAGERS, ({ trader }) => ({
    taskId: randomUUID(),
    task: buildTaskInput(trader),
  })),
  updateTask: buildRecordCase(MANAGERS, prepareTaskId, { version: 1, changes: { done: true } }),
  deleteTask: buildRecordCase(EVERYONE, prepareTaskId),
  createGrade: { allowedRoles: ['Admin'], takesRecordId: false, prepareInput: () => GRADE_INPUT },
  updateGrade: {
    allowedRoles: ['Admin'],
    takesRecordId: false,
    prepareInput: () => ({ code: 'Zorba', version: 0, changes: { isArchived: true } }),
  },
});
