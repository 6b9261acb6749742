import {
  buildGradeCatalogue,
  MAX_COMPANY_GRADES,
  type CatalogueGrade,
} from '@tonnebook/shared/crm/gradeCatalogue';
import type { Grade } from '@tonnebook/shared/reference/grades';
import { useMemo } from 'react';
import { useRecords, type RecordListState } from './data/useRecords';

type CatalogueState = RecordListState<CatalogueGrade> & { data: CatalogueGrade[] };

/** Every grade, archived ones included. It holds the standard grades until the company's load. */
export function useGradeCatalogue(): CatalogueState {
  const companyGrades = useRecords(
    { collection: 'grades', orderBy: [['code', 'asc']] },
    { pageSize: MAX_COMPANY_GRADES },
  );
  const catalogue = useMemo(
    () => buildGradeCatalogue(companyGrades.data ?? []),
    [companyGrades.data],
  );
  return { ...companyGrades, data: catalogue, hasMore: false };
}

/** The grades that can be picked, in category order. */
export function useGrades(): Grade[] {
  const catalogue = useGradeCatalogue().data;
  return useMemo(() => catalogue.filter((grade) => !grade.isArchived), [catalogue]);
}
