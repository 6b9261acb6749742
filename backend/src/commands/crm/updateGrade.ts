import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { STANDARD_GRADES } from '@tonnebook/shared/reference/grades';
import type { MemberContext } from '../../services/context';
import { assertGradeCapacity } from '../../services/crm/companyGrades';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

/** The first change to a standard grade stores the company's own copy of it. */
export function updateGrade(
  context: MemberContext,
  { code, version, changes }: ParsedInput<'updateGrade'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const companyGrades = await transaction.listRecords({ collection: 'grades' });
    const companyGrade = companyGrades.find((grade) => grade.code === code);
    if (companyGrade) {
      assertCurrentVersion(companyGrade, version);
      transaction.updateRecord('grades', companyGrade.id, changes);
      return null;
    }

    const standardGrade = STANDARD_GRADES.find((grade) => grade.code === code);
    if (!standardGrade) throw new AppError('not-found', `The catalogue has no code ${code}`);
    assertGradeCapacity(companyGrades);
    transaction.createRecord('grades', { ...standardGrade, isArchived: false, ...changes });
    return null;
  });
}
