import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { PublicContext } from '../../services/context';
import { firestore } from '../../services/firebase';
import { getPushTokenReference } from '../../services/notifications/pushTokens';

/** A request that arrives after the device's next user has attached the token changes nothing. */
export function detachPushToken(
  _context: PublicContext,
  { token, userId }: ParsedInput<'detachPushToken'>,
): Promise<null> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getPushTokenReference(token));
    if (snapshot.get('userId') === userId) transaction.delete(snapshot.ref);
    return null;
  });
}
