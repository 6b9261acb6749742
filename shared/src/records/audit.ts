import type { Metal } from '../reference/metals';
import type { CurrencyCode, IsoMonth } from '../values';
import type { RecordBase } from './base';
import type { LinkedType } from './crm';

/** The audited record's fields that name it, locate its screen and give its amounts a currency. */
export interface AuditSubject {
  currency?: CurrencyCode;
  fromCurrency?: CurrencyCode;
  toCurrency?: CurrencyCode;
  metal?: Metal;
  month?: IsoMonth;
  sequenceNumber?: number;
  traderId?: string;
  receivableId?: string;
  linkedType?: LinkedType;
  linkedId?: string;
}

/** `createdAt` is the time of the audited write. */
export interface AuditEntry extends RecordBase {
  userId: string;
  action: 'create' | 'update' | 'delete';
  /** The collection of the audited record. */
  entity: string;
  entityId: string;
  /** The audited record's number, company, title or name at the time of the write. */
  entityLabel: string;
  subject: AuditSubject;
  /** For an update, `before` and `after` hold only the changed fields. */
  before: Record<string, unknown> | null;
  after: Record<string, unknown> | null;
}
