import type { Member, Tenant } from '@tonnebook/shared/records/team';
import type { Instant, IsoDate } from '@tonnebook/shared/values';
import type { RecordReader } from './recordReader';

/** The verified claims of the caller's ID token. */
export interface CallerToken {
  uid: string;
  /** Epoch seconds of the sign-in. */
  auth_time: number;
  email?: string;
  tenantId?: string;
  role?: string;
}

/** Who writes, in which tenant and when. Jobs and pages build one without a member. */
export interface WriteContext {
  tenantId: string;
  actorId: string;
  now: Instant;
}

export interface PublicContext {
  commandName: string;
  operationId: string;
  now: Instant;
}

export interface UserContext extends PublicContext {
  token: CallerToken;
}

export interface MemberContext extends UserContext, WriteContext {
  member: Member;
  tenant: Tenant;
  /** The date of `now` in the company's time zone. */
  today: IsoDate;
  /** Reads outside a transaction. */
  records: RecordReader;
}
