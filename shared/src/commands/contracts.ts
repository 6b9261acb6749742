import * as z from 'zod';
import { contractInputSchema, contractSourceSchema } from '../deals/contractInput';
import { idSchema, versionSchema } from '../fieldSchemas';
import { ALL_ROLES, MANAGER_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type ContractsErrorCode =
  | 'contract-rate-required'
  | 'rate-override-denied'
  | 'contract-quotation-not-accepted'
  | 'contract-quotation-used'
  | 'contract-trader-inactive'
  | 'contract-frozen'
  | 'contract-closed'
  | 'contract-not-cancellable'
  | 'date-before-contract';

export const contractsCommands = {
  /** Also converts the lead and marks it Won, raises any proforma, and locks the base currency. */
  createContract: defineCommand({
    access: ALL_ROLES,
    input: z.object({
      contractId: idSchema,
      source: contractSourceSchema,
      contract: contractInputSchema,
    }),
    result: declareResult<null>(),
  }),
  /** Possible until the contract's first receivable or shipment. */
  updateContract: defineCommand({
    access: ALL_ROLES,
    input: z.object({
      contractId: idSchema,
      version: versionSchema,
      contract: contractInputSchema,
    }),
    result: declareResult<null>(),
  }),
  cancelContract: defineCommand({
    access: ALL_ROLES,
    input: z.object({ contractId: idSchema }),
    result: declareResult<null>(),
  }),
  /** Completes the contract and credits its undeducted advance against the proforma. */
  closeContractShort: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ contractId: idSchema }),
    result: declareResult<null>(),
  }),
};
