/** All tenants share one SMTP account, so one abusive sender could stop everyone's codes. */
import { getBusinessDate } from '@tonnebook/shared/dates';
import { AppError } from '@tonnebook/shared/errors';
import type { IsoDate } from '@tonnebook/shared/values';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { RecordTransaction } from '../recordTransaction';
import { getPrivateCollection } from '../references';
import type { EmailContext } from './message';

export const MEMBER_DAILY_QUOTA = 100;
export const TENANT_DAILY_QUOTA = 500;

interface DailyUsage {
  date: IsoDate;
  countsByMember: Record<string, number>;
}

export function getEmailUsageReference(tenantId: string): DocumentReference {
  return getPrivateCollection(tenantId, 'quotas').doc('email');
}

/** Returns the day's usage with one more email from the sender, or throws if a limit forbids it. */
function addEmailToUsage(
  { tenant, member, now }: EmailContext,
  snapshot: DocumentSnapshot,
): DailyUsage {
  if (!member.isEmailVerified)
    throw new AppError('email-not-verified', `Member ${member.id} has an unverified address`);

  const today = getBusinessDate(now, tenant.timeZone);
  const stored = snapshot.data() as DailyUsage | undefined;
  // The date never moves back, so switching the time zone back and forth does not reset the counts.
  const { date, countsByMember }: DailyUsage =
    stored && stored.date >= today ? stored : { date: today, countsByMember: {} };
  const memberCount = countsByMember[member.id] ?? 0;
  const tenantCount = Object.values(countsByMember).reduce((total, count) => total + count, 0);
  if (memberCount >= MEMBER_DAILY_QUOTA || tenantCount >= TENANT_DAILY_QUOTA) {
    throw new AppError(
      'email-quota-exceeded',
      `On ${date} the member sent ${memberCount} emails and the tenant ${tenantCount}`,
      { memberQuota: MEMBER_DAILY_QUOTA, companyQuota: TENANT_DAILY_QUOTA },
    );
  }
  return { date, countsByMember: { ...countsByMember, [member.id]: memberCount + 1 } };
}

export async function consumeEmailQuota(
  transaction: RecordTransaction,
  context: EmailContext,
): Promise<void> {
  const reference = getEmailUsageReference(context.tenantId);
  const usage = addEmailToUsage(context, await transaction.firestoreTransaction.get(reference));
  transaction.deferWrite((firestoreTransaction) => firestoreTransaction.set(reference, usage));
}
