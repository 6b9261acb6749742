import { randomUUID } from 'node:crypto';
import { contractsCommands } from '@tonnebook/shared/commands/contracts';
import { buildContractInput, createContract } from '../../../dev/fixtures/deals';
import { insertLead } from '../../../dev/fixtures/records';
import { describeCommandAccess } from '../support/commandAccess';

async function prepareContractId(tenant) {
  return { contractId: (await createContract(tenant.trader)).id };
}

describeCommandAccess(contractsCommands, {
  createContract: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: async ({ trader }) => ({
      contractId: randomUUID(),
      source: { collection: 'leads', id: (await insertLead(trader)).id },
      contract: await buildContractInput(trader),
    }),
  },
  updateContract: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: async (tenant) => ({
      ...(await prepareContractId(tenant)),
      version: 1,
      contract: await buildContractInput(tenant.trader),
    }),
  },
  cancelContract: {
    allowedRoles: ['Admin', 'Manager', 'Trader'],
    takesRecordId: true,
    prepareInput: prepareContractId,
  },
  closeContractShort: {
    allowedRoles: ['Admin', 'Manager'],
    takesRecordId: true,
    prepareInput: prepareContractId,
  },
});
