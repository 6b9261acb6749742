import { MAX_COMPANY_GRADES } from '@tonnebook/shared/crm/gradeCatalogue';
import { AppError } from '@tonnebook/shared/errors';
import type { CompanyGrade } from '@tonnebook/shared/records/crm';

export function assertGradeCapacity(companyGrades: CompanyGrade[]): void {
  if (companyGrades.length < MAX_COMPANY_GRADES) return;
  throw new AppError('grade-limit-reached', `The tenant has ${companyGrades.length} grades`, {
    limit: MAX_COMPANY_GRADES,
  });
}
