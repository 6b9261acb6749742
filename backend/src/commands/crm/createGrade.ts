import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildGradeCatalogue } from '@tonnebook/shared/crm/gradeCatalogue';
import { AppError } from '@tonnebook/shared/errors';
import { buildSearchKey } from '@tonnebook/shared/search';
import type { MemberContext } from '../../services/context';
import { assertGradeCapacity } from '../../services/crm/companyGrades';
import { runOperation } from '../../services/operations';

export function createGrade(
  context: MemberContext,
  grade: ParsedInput<'createGrade'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const companyGrades = await transaction.listRecords({ collection: 'grades' });
    const codeKey = buildSearchKey(grade.code);
    if (buildGradeCatalogue(companyGrades).some(({ code }) => buildSearchKey(code) === codeKey))
      throw new AppError('grade-exists', `The catalogue already has the code ${grade.code}`);
    assertGradeCapacity(companyGrades);
    transaction.createRecord('grades', { ...grade, isArchived: false });
    return null;
  });
}
