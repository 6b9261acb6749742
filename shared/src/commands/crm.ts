import * as z from 'zod';
import { leadChangesSchema } from '../crm/leads';
import { idSchema, versionSchema } from '../fieldSchemas';
import { ALL_ROLES, MANAGER_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type CrmErrorCode = 'record-has-deals';

export const crmCommands = {
  /** A Manager's edit of another member's lead. The owner writes the same patch directly. */
  updateLead: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ leadId: idSchema, version: versionSchema, changes: leadChangesSchema }),
    result: declareResult<null>(),
  }),
  convertLead: defineCommand({
    access: ALL_ROLES,
    input: z.object({ leadId: idSchema }),
    result: declareResult<{ customerId: string }>(),
  }),
  deleteLead: defineCommand({
    access: ALL_ROLES,
    input: z.object({ leadId: idSchema }),
    result: declareResult<null>(),
  }),
};
