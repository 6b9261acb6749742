import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildOfferPatch } from '@tonnebook/shared/portal/offers';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateOffer(
  context: MemberContext,
  { offerId, version, changes }: ParsedInput<'updateOffer'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const offer = await transaction.getAccessibleRecord(context.member, 'offers', offerId);
    assertCurrentVersion(offer, version);
    transaction.updateRecord('offers', offerId, buildOfferPatch(offer, changes));
    return null;
  });
}
