import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import {
  getPushTokenReference,
  listUserPushTokens,
  removePushTokens,
  type PushToken,
} from '../../services/notifications/pushTokens';

const MAX_DEVICES_PER_USER = 10;

export async function attachPushToken(
  context: MemberContext,
  { token }: ParsedInput<'attachPushToken'>,
): Promise<null> {
  const { tenantId, actorId: userId } = context;
  const entry: PushToken = { tenantId, userId, token, authTime: context.token.auth_time };
  await getPushTokenReference(token).set(entry);

  const otherEntries = (await listUserPushTokens(userId)).filter((other) => other.token !== token);
  await removePushTokens(otherEntries.slice(MAX_DEVICES_PER_USER - 1));
  return null;
}
