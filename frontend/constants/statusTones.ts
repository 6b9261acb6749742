import type { ReceivableStatus } from '@tonnebook/shared/records/billing';
import type { ContractStatus } from '@tonnebook/shared/records/contract';
import type { LeadStatus } from '@tonnebook/shared/records/crm';
import type { KycStatus } from '@tonnebook/shared/records/kyc';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import type { QuotationStatus } from '@tonnebook/shared/records/quotation';
import type { ShipmentStatus } from '@tonnebook/shared/records/shipment';
import type { Tone } from './theme';

export type RecordStatus =
  | LeadStatus
  | KycStatus
  | QuotationStatus
  | ContractStatus
  | ShipmentStatus
  | ReceivableStatus
  | EmailLog['status'];

export const STATUS_TONES: Record<RecordStatus, Tone> = {
  New: 'info',
  Contacted: 'violet',
  Qualified: 'warning',
  Quoted: 'copper',
  Won: 'primary',
  Lost: 'danger',
  NotStarted: 'neutral',
  Submitted: 'warning',
  Approved: 'primary',
  Rejected: 'danger',
  Draft: 'neutral',
  Sent: 'info',
  Accepted: 'primary',
  Expired: 'danger',
  Open: 'info',
  InShipment: 'violet',
  Completed: 'primary',
  Cancelled: 'neutral',
  Planned: 'neutral',
  Loaded: 'warning',
  Shipped: 'info',
  Delivered: 'primary',
  Partial: 'warning',
  Paid: 'primary',
  Overdue: 'danger',
  Void: 'neutral',
  Queued: 'warning',
  Failed: 'danger',
};
