import { GRADE_CATEGORIES, STANDARD_GRADES, type Grade } from '@tonnebook/shared/reference/grades';
import { useMemo } from 'react';

/** The grades that can be picked, in category order. */
export function useGrades(): Grade[] {
  return useMemo(
    () =>
      GRADE_CATEGORIES.flatMap((category) =>
        STANDARD_GRADES.filter((grade) => grade.category === category),
      ),
    [],
  );
}
