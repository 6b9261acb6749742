import * as z from 'zod';
import { pickChangedFields } from '../changedFields';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '../fieldSchemas';
import type { RecordFields } from '../records/base';
import { LEAD_STATUSES, type Lead, type LeadStatus } from '../records/crm';
import { buildQueryToken, buildSearchTokens } from '../search';
import type { Instant } from '../values';
import { CONTACT_FIELD_SCHEMAS, EMPTY_CONTACT } from './buyers';
import { buildCompanyKey } from './duplicates';

export const MAX_LEAD_GRADES = 10;

export const lostReasonSchema = buildOptionalTextSchema(300);

const leadFieldsSchema = z.object({
  ...CONTACT_FIELD_SCHEMAS,
  grades: z.array(buildRequiredTextSchema(60)).max(MAX_LEAD_GRADES, 'crm.validation.tooManyGrades'),
  notes: buildOptionalTextSchema(4000),
  status: z.enum(LEAD_STATUSES),
  lostReason: lostReasonSchema,
});

export type LeadInput = z.infer<typeof leadFieldsSchema>;

export const EMPTY_LEAD_INPUT: LeadInput = {
  ...EMPTY_CONTACT,
  grades: [],
  notes: '',
  status: 'New',
  lostReason: '',
};

const lostReasonCheck = z.refine<Partial<LeadInput>>(
  (input) => input.status !== 'Lost' || Boolean(input.lostReason),
  {
    path: ['lostReason'],
    error: 'validation.required',
  },
);

export const leadInputSchema = leadFieldsSchema.check(lostReasonCheck);
export const leadChangesSchema = leadFieldsSchema.partial().check(lostReasonCheck);

export function isClosedStatus(status: LeadStatus): boolean {
  return status === 'Won' || status === 'Lost';
}

/** A query takes one `array-contains`, so one token encodes both the grade and the search text. */
export function buildLeadQueryToken(searchText: string, grade?: string): string | undefined {
  const prefix = buildQueryToken(searchText);
  return grade ? `${grade}|${prefix}` : prefix || undefined;
}

function buildSearchFields({
  company,
  grades,
}: LeadInput): Pick<Lead, 'searchKey' | 'searchTokens'> {
  const prefixes = buildSearchTokens([company]);
  const gradeTokens = grades.flatMap((grade) =>
    ['', ...prefixes].map((prefix) => `${grade}|${prefix}`),
  );
  return { searchKey: buildCompanyKey(company), searchTokens: [...prefixes, ...gradeTokens] };
}

export function buildNewLead(input: LeadInput, ownerId: string, now: Instant): RecordFields<Lead> {
  return {
    ...input,
    ...buildSearchFields(input),
    ownerId,
    customerId: null,
    lostReason: input.status === 'Lost' ? input.lostReason : '',
    closedAt: isClosedStatus(input.status) ? now : null,
  };
}

/** Returns the fields that `changes` alters in `lead`, including the derived ones. */
export function buildLeadPatch(
  lead: Lead,
  changes: Partial<LeadInput>,
  now: Instant,
): Partial<RecordFields<Lead>> {
  const isLost = (changes.status ?? lead.status) === 'Lost';
  const patch: Partial<RecordFields<Lead>> = pickChangedFields(
    lead,
    isLost ? changes : { ...changes, lostReason: '' },
  );
  if (patch.company || patch.grades) Object.assign(patch, buildSearchFields({ ...lead, ...patch }));
  if (patch.status) patch.closedAt = isClosedStatus(patch.status) ? now : null;
  return patch;
}
