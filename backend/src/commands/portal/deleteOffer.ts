import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { removeRecordMedia } from '../../services/media/mediaFiles';
import { runOperation } from '../../services/operations';

export async function deleteOffer(
  context: MemberContext,
  { offerId }: ParsedInput<'deleteOffer'>,
): Promise<null> {
  const deletedOfferId = await runOperation(context, async (transaction) => {
    const offer = await transaction.getAccessibleRecord(context.member, 'offers', offerId);
    transaction.deleteRecord('offers', offer);
    return offerId;
  });
  // A replay skips the access check, so it uses the id in the receipt and not the one in its input.
  await removeRecordMedia(context.tenantId, { kind: 'offerPhoto', recordId: deletedOfferId });
  return null;
}
