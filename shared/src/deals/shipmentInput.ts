import * as z from 'zod';
import { isValidContainerNumber, normalizeContainerNumber } from '../containerNumber';
import {
  buildCountSchema,
  buildDecimalSchema,
  buildOptionalSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  dateSchema,
} from '../fieldSchemas';
import { MAX_LINE_COUNT } from '../lineInput';

export const MAX_CONTAINER_ROWS = 100;
const MAX_CONTAINER_COUNT = 999;
const MAX_WEIGHT_KG = 99_999;

const containerWeightsSchema = z
  .object({ grossKg: buildCountSchema(MAX_WEIGHT_KG), tareKg: buildCountSchema(MAX_WEIGHT_KG) })
  .refine((row) => Number(row.grossKg) > Number(row.tareKg), {
    path: ['tareKg'],
    error: 'shipments.validation.tareAboveGross',
  });

const containerRowSchema = containerWeightsSchema.safeExtend({
  number: buildRequiredTextSchema(20).refine(
    isValidContainerNumber,
    'shipments.validation.containerNumber',
  ),
  seal: buildOptionalTextSchema(30),
  lineIndex: buildCountSchema(MAX_LINE_COUNT),
});

const containerRowsSchema = z
  .array(containerRowSchema)
  .max(MAX_CONTAINER_ROWS)
  .superRefine((rows, context) => {
    const numbers = rows.map((row) => normalizeContainerNumber(row.number));
    for (const [index, number] of numbers.entries()) {
      if (numbers.indexOf(number) === index) continue;
      context.addIssue({
        code: 'custom',
        path: [index, 'number'],
        message: 'shipments.validation.duplicateContainer',
      });
    }
  });

const lineTonnesSchema = buildOptionalSchema(
  buildDecimalSchema(3).refine((value) => !value.startsWith('-'), 'validation.notNegative'),
);

/** With `containerRows`, their net weights and their count replace `lineTonnes` and `containers`. */
export const shipmentInputSchema = z
  .object({
    /** By contract line index. */
    lineTonnes: z.array(lineTonnesSchema).max(MAX_LINE_COUNT),
    containers: buildOptionalSchema(buildCountSchema(MAX_CONTAINER_COUNT)),
    containerRows: containerRowsSchema,
    vessel: buildOptionalTextSchema(80),
    blNumber: buildOptionalTextSchema(40),
    etd: dateSchema.nullable(),
    eta: dateSchema.nullable(),
  })
  .refine(
    ({ containerRows, lineTonnes }) =>
      containerRows.length > 0 || lineTonnes.some((tonnes) => Number(tonnes) > 0),
    { path: ['lineTonnes', 0], error: 'shipments.validation.noTonnes' },
  )
  .refine(({ etd, eta }) => !etd || !eta || etd <= eta, {
    path: ['eta'],
    error: 'shipments.validation.etaBeforeEtd',
  });

export type ShipmentInput = z.infer<typeof shipmentInputSchema>;

export function hasValidWeights(weights: z.infer<typeof containerWeightsSchema>): boolean {
  return containerWeightsSchema.safeParse(weights).success;
}
