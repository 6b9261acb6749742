import { quotationsCommands } from '@tonnebook/shared/commands/quotations';
import { convertToQuotationInput } from '@tonnebook/shared/quotations';
import { buildQuotationInput, createQuotation } from '../../../dev/fixtures/quotations';
import { insertLead } from '../../../dev/fixtures/records';
import { describeCommandAccess } from '../support/commandAccess';

const draftCase = {
  allowedRoles: ['Admin', 'Manager', 'Trader'],
  takesRecordId: true,
  async prepareInput({ trader }) {
    const draft = await createQuotation(trader, await insertLead(trader));
    return {
      ...convertToQuotationInput(draft),
      quotationId: draft.id,
      version: draft.version,
      expectedTotal: draft.total,
    };
  },
};

describeCommandAccess(quotationsCommands, {
  createQuotation: {
    ...draftCase,
    prepareInput: async ({ trader }) => buildQuotationInput(await insertLead(trader)),
  },
  updateQuotation: draftCase,
  repriceQuotation: draftCase,
  markQuotationSent: draftCase,
  acceptQuotation: draftCase,
  deleteQuotation: draftCase,
});
