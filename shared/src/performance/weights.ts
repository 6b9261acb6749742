import * as z from 'zod';
import { AppError } from '../errors';

export const SCORE_COMPONENTS = ['wonValue', 'conversion', 'tasksOnTime', 'collections'] as const;
export type ScoreComponent = (typeof SCORE_COMPONENTS)[number];
export type ComponentValues = Record<ScoreComponent, number>;

/** The server's spreadsheet and the app's English locale use the same words. */
export const COMPONENT_LABELS: Record<ScoreComponent, string> = {
  wonValue: 'Won value',
  conversion: 'Conversion',
  tasksOnTime: 'Tasks on time',
  collections: 'Collections',
};

export const TOTAL_WEIGHT = 100;

export const DEFAULT_WEIGHTS: ComponentValues = {
  wonValue: 40,
  conversion: 25,
  tasksOnTime: 15,
  collections: 20,
};

export function mapComponents<Value>(
  getValue: (component: ScoreComponent) => Value,
): Record<ScoreComponent, Value> {
  const entries = SCORE_COMPONENTS.map((component) => [component, getValue(component)]);
  return Object.fromEntries(entries);
}

export function sumComponents(values: ComponentValues): number {
  return SCORE_COMPONENTS.reduce((total, component) => total + values[component], 0);
}

/** Returns the four weights of a stored record, or the defaults if the company has none. */
export function getWeights(record: ComponentValues | null | undefined): ComponentValues {
  return mapComponents((component) => (record ?? DEFAULT_WEIGHTS)[component]);
}

export const weightSchema = z.int().min(0).max(TOTAL_WEIGHT);
export const weightsSchema = z.object(mapComponents(() => weightSchema));

export function assertWeightTotal(weights: ComponentValues): void {
  const total = sumComponents(weights);
  if (total !== TOTAL_WEIGHT) {
    const message = `weights must sum to ${TOTAL_WEIGHT}, received ${total}`;
    throw new AppError('weight-total-invalid', message, { total });
  }
}
