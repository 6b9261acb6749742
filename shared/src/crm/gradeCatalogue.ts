import * as z from 'zod';
import { buildOptionalTextSchema, buildRequiredTextSchema } from '../fieldSchemas';
import { GRADE_CATEGORIES, STANDARD_GRADES, type Grade } from '../reference/grades';
import { METALS } from '../reference/metals';

/** The number of grades that one company can add or change. */
export const MAX_COMPANY_GRADES = 300;

export const gradeInputSchema = z.object({
  code: buildRequiredTextSchema(60),
  category: z.enum(GRADE_CATEGORIES),
  baseMetal: buildOptionalTextSchema(60),
  lmeMetal: z.enum(METALS).nullable(),
  isLmePriced: z.boolean(),
  hsCode: z
    .string()
    .trim()
    .regex(/^(\d{4,10})?$/, 'crm.validation.hsCode'),
  description: buildOptionalTextSchema(200),
  aliases: z.array(buildRequiredTextSchema(40)).max(10),
});

export const gradeChangesSchema = gradeInputSchema
  .omit({ code: true })
  .extend({ isArchived: z.boolean() })
  .partial();

export interface CatalogueGrade extends Grade {
  isArchived: boolean;
  /** 0 for a standard grade that the company has not changed. */
  version: number;
}

/** Returns the standard grades overlaid with `companyGrades`, in category order. */
export function buildGradeCatalogue(companyGrades: readonly CatalogueGrade[]): CatalogueGrade[] {
  const standardGrades = STANDARD_GRADES.map((grade) => ({
    ...grade,
    isArchived: false,
    version: 0,
  }));
  const gradesByCode = new Map(
    [...standardGrades, ...companyGrades].map((grade) => [grade.code, grade]),
  );
  return GRADE_CATEGORIES.flatMap((category) =>
    [...gradesByCode.values()].filter((grade) => grade.category === category),
  );
}
