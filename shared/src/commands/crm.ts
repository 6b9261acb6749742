import * as z from 'zod';
import { CONTACT_FIELD_SCHEMAS, MAX_REASSIGNED_BUYERS, type Buyer } from '../crm/buyers';
import { customerInputSchema } from '../crm/customers';
import { gradeChangesSchema, gradeInputSchema } from '../crm/gradeCatalogue';
import { leadChangesSchema, leadInputSchema } from '../crm/leads';
import { noteInputSchema } from '../crm/notes';
import { taskChangesSchema, taskInputSchema } from '../crm/tasks';
import { idSchema, versionSchema } from '../fieldSchemas';
import { ADMIN_ROLES, ALL_ROLES, MANAGER_ROLES } from '../roles';
import { declareResult, defineCommand } from './definition';

export type CrmErrorCode =
  | 'record-has-deals'
  | 'assignee-inactive'
  | 'grade-exists'
  | 'grade-limit-reached'
  | 'location-denied'
  | 'location-unavailable'
  | 'contact-app-unavailable';

export interface DuplicateBuyers {
  /** The likely duplicates that the caller may open. */
  matches: Pick<Buyer, 'type' | 'id' | 'company'>[];
  /** True when a colleague's record matches. Nothing else about that record is disclosed. */
  hasHiddenMatch: boolean;
}

/**
 * A Manager creates and updates another member's leads, customers, notes and tasks by command.
 * Their owner writes the same fields directly.
 */
export const crmCommands = {
  createLead: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ leadId: idSchema, ownerId: idSchema, lead: leadInputSchema }),
    result: declareResult<null>(),
  }),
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
  updateCustomer: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({
      customerId: idSchema,
      version: versionSchema,
      changes: customerInputSchema.partial(),
    }),
    result: declareResult<null>(),
  }),
  deleteCustomer: defineCommand({
    access: ALL_ROLES,
    input: z.object({ customerId: idSchema }),
    result: declareResult<null>(),
  }),
  findDuplicateBuyers: defineCommand({
    access: ALL_ROLES,
    input: z.object(CONTACT_FIELD_SCHEMAS).pick({ company: true, email: true, phone: true }),
    result: declareResult<DuplicateBuyers>(),
  }),
  reassignBuyers: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({
      buyerIds: z.array(idSchema).min(1).max(MAX_REASSIGNED_BUYERS),
      ownerId: idSchema,
    }),
    result: declareResult<null>(),
  }),
  reassignMemberWork: defineCommand({
    access: MANAGER_ROLES,
    input: z
      .object({ memberId: idSchema, ownerId: idSchema })
      .refine(({ memberId, ownerId }) => memberId !== ownerId, 'validation.invalid'),
    result: declareResult<null>(),
  }),
  createNote: defineCommand({
    access: MANAGER_ROLES,
    input: noteInputSchema.extend({ noteId: idSchema, buyerId: idSchema }),
    result: declareResult<null>(),
  }),
  updateNote: defineCommand({
    access: MANAGER_ROLES,
    input: noteInputSchema.extend({ noteId: idSchema, version: versionSchema }),
    result: declareResult<null>(),
  }),
  deleteNote: defineCommand({
    access: ALL_ROLES,
    input: z.object({ noteId: idSchema }),
    result: declareResult<null>(),
  }),
  createTask: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ taskId: idSchema, task: taskInputSchema }),
    result: declareResult<null>(),
  }),
  updateTask: defineCommand({
    access: MANAGER_ROLES,
    input: z.object({ taskId: idSchema, version: versionSchema, changes: taskChangesSchema }),
    result: declareResult<null>(),
  }),
  deleteTask: defineCommand({
    access: ALL_ROLES,
    input: z.object({ taskId: idSchema }),
    result: declareResult<null>(),
  }),
  createGrade: defineCommand({
    access: ADMIN_ROLES,
    input: gradeInputSchema,
    result: declareResult<null>(),
  }),
  updateGrade: defineCommand({
    access: ADMIN_ROLES,
    input: z.object({
      code: gradeInputSchema.shape.code,
      version: z.int().nonnegative(),
      changes: gradeChangesSchema,
    }),
    result: declareResult<null>(),
  }),
};
