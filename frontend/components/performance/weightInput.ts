import {
  mapComponents,
  weightSchema,
  type ComponentValues,
  type ScoreComponent,
} from '@tonnebook/shared/performance/weights';
import * as z from 'zod';

export type WeightInput = Record<ScoreComponent, string>;

const weightTextSchema = z
  .string()
  .refine(
    (text) => text !== '' && weightSchema.safeParse(Number(text)).success,
    'reports.weights.invalid',
  );

export const weightInputSchema = z.object(mapComponents(() => weightTextSchema));

export function formatWeightInput(weights: ComponentValues): WeightInput {
  return mapComponents((component) => String(weights[component]));
}

/** A field that holds no valid weight counts as 0. */
export function parseWeightInput(input: Partial<WeightInput>): ComponentValues {
  return mapComponents((component) => weightSchema.safeParse(Number(input[component])).data ?? 0);
}
