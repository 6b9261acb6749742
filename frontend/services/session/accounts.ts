import { newTenantSchema } from '@tonnebook/shared/commands/session';
import { hasErrorCode } from '@tonnebook/shared/errors';
import { emailSchema } from '@tonnebook/shared/fieldSchemas';
import type * as z from 'zod';
import type { Services } from '../createServices';
import type { AuthService, Credentials } from '../firebase/auth';
import { parseStoredJson, type KeyValueStorage } from '../storage';
import type { SessionController } from './SessionController';

const PENDING_SIGN_UP_KEY = 'pendingSignUp';

export const signUpSchema = newTenantSchema.extend({ email: emailSchema });
const pendingSignUpSchema = signUpSchema.omit({ password: true });

type SignUpInput = z.infer<typeof signUpSchema>;
export type PendingSignUp = z.infer<typeof pendingSignUpSchema>;

/** Creates the Auth account, or signs in to the one that an interrupted attempt created. */
export async function createOrResumeAccount(
  auth: AuthService,
  credentials: Credentials,
): Promise<void> {
  try {
    await auth.createAccount(credentials);
  } catch (creationError) {
    if (!hasErrorCode(creationError, 'email-in-use')) throw creationError;
    await auth.signIn(credentials).catch((signInError: unknown) => {
      throw hasErrorCode(signInError, 'invalid-credentials') ? creationError : signInError;
    });
  }
}

/** Returns the input, without the password, of a sign-up that stopped before `createTenant`. */
export async function readPendingSignUp(storage: KeyValueStorage): Promise<PendingSignUp | null> {
  return (
    pendingSignUpSchema.safeParse(parseStoredJson(await storage.getItem(PENDING_SIGN_UP_KEY)))
      .data ?? null
  );
}

export async function signUpCompany(
  { auth, commands, storage }: Services,
  controller: SessionController,
  input: SignUpInput,
): Promise<void> {
  await createOrResumeAccount(auth, input);
  await storage.setItem(PENDING_SIGN_UP_KEY, JSON.stringify(pendingSignUpSchema.parse(input)));
  await commands.executeCommand('createTenant', newTenantSchema.parse(input));
  await controller.openSession();
  await storage.removeItem(PENDING_SIGN_UP_KEY);
}

/** Returns false if the account has no company yet. */
export async function signInMember(
  { auth, storage }: Services,
  controller: SessionController,
  credentials: Credentials,
): Promise<boolean> {
  await auth.signIn(credentials);
  const hasCompany = await controller.openSession();
  if (hasCompany) await storage.removeItem(PENDING_SIGN_UP_KEY);
  return hasCompany;
}
