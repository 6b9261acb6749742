import { crmCommands } from '@tonnebook/shared/commands/crm';
import { insertLead } from '../../../dev/fixtures/records';
import { describeCommandAccess } from '../support/commandAccess';

async function prepareLeadId(tenant) {
  return { leadId: (await insertLead(tenant.trader)).id };
}

describeCommandAccess(crmCommands, {
  updateLead: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: async (tenant) => ({
      ...(await prepareLeadId(tenant)),
      version: 1,
      changes: { notes: 'Call back' },
    }),
  },
  convertLead: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: prepareLeadId,
  },
  deleteLead: {
    allowedRoles: ['Admin', 'Trader'],
    takesRecordId: true,
    prepareInput: prepareLeadId,
  },
});
