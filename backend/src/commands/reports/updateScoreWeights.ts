import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { assertWeightTotal } from '@tonnebook/shared/performance/weights';
import { SCORE_WEIGHTS_ID } from '@tonnebook/shared/records/commission';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateScoreWeights(
  context: MemberContext,
  { weights, version }: ParsedInput<'updateScoreWeights'>,
): Promise<null> {
  assertWeightTotal(weights);
  return runOperation(context, async (transaction) => {
    const storedWeights = await transaction.findRecord('scoreWeights', SCORE_WEIGHTS_ID);
    if (storedWeights) {
      assertCurrentVersion(storedWeights, version);
      transaction.updateRecord('scoreWeights', SCORE_WEIGHTS_ID, weights);
    } else {
      transaction.createRecord('scoreWeights', weights, SCORE_WEIGHTS_ID);
    }
    return null;
  });
}
