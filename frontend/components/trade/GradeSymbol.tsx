import { findLineGrade } from '@tonnebook/shared/lineInput';
import { METAL_SYMBOLS } from '@tonnebook/shared/reference/metals';
import type { Grade } from '@tonnebook/shared/reference/grades';
import type { ReactElement } from 'react';
import IconCircle from '../ui/IconCircle';

/** Keyed by the first word of a grade's base metal. */
const SYMBOLS: Record<string, string> = {
  ...METAL_SYMBOLS,
  brass: 'Cu',
  steel: 'Fe',
  cast: 'Fe',
  stainless: 'SS',
};

type Props = { gradeText: string; grades: readonly Grade[] };

export default function GradeSymbol({ gradeText, grades }: Props): ReactElement {
  const baseMetal = findLineGrade(grades, gradeText)?.baseMetal.toLowerCase() ?? '';
  const symbol = Object.entries(SYMBOLS).find(([name]) => baseMetal.startsWith(name))?.[1];
  if (!symbol) return <IconCircle icon="cube-outline" />;
  return <IconCircle text={symbol} tone={symbol === METAL_SYMBOLS.copper ? 'copper' : 'neutral'} />;
}
