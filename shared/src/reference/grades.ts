import gradeTable from './gradeTable.json';
import type { Metal } from './metals';

export const GRADE_CATEGORIES = ['non-ferrous', 'ferrous', 'specialty'] as const;

export interface Grade {
  code: string;
  category: (typeof GRADE_CATEGORIES)[number];
  baseMetal: string;
  lmeMetal: Metal | null;
  /** False when `lmeMetal` is only a market guide and the grade usually sells at a fixed price. */
  isLmePriced: boolean;
  hsCode: string;
  description: string;
  aliases: string[];
}

/** The model-labelled catalogue that every company starts with. */
export const STANDARD_GRADES = gradeTable as Grade[];
