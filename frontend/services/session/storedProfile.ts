import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { ALL_ROLES } from '@tonnebook/shared/roles';
import * as z from 'zod';
import { parseStoredJson, type KeyValueStorage } from '../storage';

const PROFILE_KEY = 'sessionProfile';

const profileSchema = z.object({
  member: z.object({
    id: z.string(),
    tenantId: z.string(),
    name: z.string(),
    role: z.enum(ALL_ROLES),
  }),
  tenant: z.object({ id: z.string(), baseCurrency: z.string(), timeZone: z.string() }),
});

/** The profile is stored apart from the token, whose claims cannot be read while offline. */
export async function readStoredProfile(
  storage: KeyValueStorage,
): Promise<SessionProfile | undefined> {
  const profile = parseStoredJson(await storage.getItem(PROFILE_KEY));
  return profileSchema.safeParse(profile).success ? (profile as SessionProfile) : undefined;
}

/** A failed write only means that the user signs in again at the next start. */
export function storeProfile(
  storage: KeyValueStorage,
  { member, tenant }: SessionProfile,
): Promise<void> {
  return storage.setItem(PROFILE_KEY, JSON.stringify({ member, tenant })).catch(() => undefined);
}

export function removeStoredProfile(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(PROFILE_KEY);
}
