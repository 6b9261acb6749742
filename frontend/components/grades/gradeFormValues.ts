import { gradeInputSchema, type CatalogueGrade } from '@tonnebook/shared/crm/gradeCatalogue';
import { METALS } from '@tonnebook/shared/reference/metals';
import * as z from 'zod';

export const NO_LME_METAL = 'none';

type GradeFields = Omit<CatalogueGrade, 'version'>;

function splitAliases(text: string): string[] {
  return text
    .split(',')
    .map((alias) => alias.trim())
    .filter(Boolean);
}

/** The form holds the aliases as comma-separated text. */
export const gradeFormSchema = gradeInputSchema.extend({
  lmeMetal: z.enum([NO_LME_METAL, ...METALS]),
  aliases: z
    .string()
    .refine(
      (text) => gradeInputSchema.shape.aliases.safeParse(splitAliases(text)).success,
      'crm.validation.aliases',
    ),
  isArchived: z.boolean(),
});

export type GradeFormValues = z.infer<typeof gradeFormSchema>;

export function buildGradeFormValues(grade?: CatalogueGrade): GradeFormValues {
  return {
    code: grade?.code ?? '',
    category: grade?.category ?? 'non-ferrous',
    description: grade?.description ?? '',
    aliases: grade?.aliases.join(', ') ?? '',
    baseMetal: grade?.baseMetal ?? '',
    hsCode: grade?.hsCode ?? '',
    lmeMetal: grade?.lmeMetal ?? NO_LME_METAL,
    isLmePriced: grade?.isLmePriced ?? true,
    isArchived: grade?.isArchived ?? false,
  };
}

export function parseGradeFormValues(values: GradeFormValues): GradeFields {
  const lmeMetal = values.lmeMetal === NO_LME_METAL ? null : values.lmeMetal;
  return {
    ...values,
    lmeMetal,
    isLmePriced: lmeMetal !== null && values.isLmePriced,
    aliases: splitAliases(values.aliases),
  };
}

export function getGradeDraftKey(grade?: CatalogueGrade): string {
  return grade ? `grade:edit:${grade.code}` : 'grade:new';
}
