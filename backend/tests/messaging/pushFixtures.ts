import { randomUUID } from 'node:crypto';
import type { Member } from '@tonnebook/shared/records/team';
import { afterAll } from 'vitest';
import { startPushServer } from '../../../dev/fakes/pushServer';
import { callCommand } from '../../../dev/fixtures/commands';

const pushServer = await startPushServer(0);
// expo-server-sdk reads this when it is imported, which the backend does at its first push.
process.env.EXPO_BASE_URL = pushServer.url;
afterAll(() => pushServer.close());

export const pushState = pushServer.state;

export async function attachDevice(member: Member, token = `ExponentPushToken[${randomUUID()}]`) {
  await callCommand(member, 'attachPushToken', { token });
  return token;
}

export function listPushes(token: string) {
  return pushState.messages.filter((message) => message.to === token);
}
