import { messagingCommands } from '@tonnebook/shared/commands/messaging';
import type { CommandInput } from '@tonnebook/shared/commands/index';
import type { Services } from '../createServices';
import { parseStoredJson } from '../storage';

/** Present from the time the server holds this device's token until it has been detached. */
const STORAGE_KEY = 'pushRegistration';

type PushServices = Pick<Services, 'commands' | 'notifications' | 'storage'>;

async function readRegistration({
  storage,
}: PushServices): Promise<CommandInput<'detachPushToken'> | undefined> {
  const value = parseStoredJson(await storage.getItem(STORAGE_KEY));
  return messagingCommands.detachPushToken.input.safeParse(value).data;
}

/** True when the server sends the user's reminders to this device. */
export async function isPushRegistered(services: PushServices, userId: string): Promise<boolean> {
  return (await readRegistration(services))?.userId === userId;
}

/** Gives the server this device's push token, if it has one. */
export async function registerPushToken(services: PushServices, userId: string): Promise<void> {
  const token = await services.notifications.getPushToken();
  if (!token) return;
  await services.commands.executeCommand('attachPushToken', { token }, { expectedUserId: userId });
  await services.storage.setItem(STORAGE_KEY, JSON.stringify({ token, userId }));
}

/** Detaches the token unless it belongs to `currentUserId`. After a failure, call it again. */
export async function detachPreviousUser(
  services: PushServices,
  currentUserId: string | undefined,
): Promise<void> {
  const registration = await readRegistration(services);
  if (!registration || registration.userId === currentUserId) return;
  await services.commands.executeCommand('detachPushToken', registration);
  if (await isPushRegistered(services, registration.userId))
    await services.storage.removeItem(STORAGE_KEY);
}
