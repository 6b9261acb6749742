import type { ActivityEvent, Customer, Lead, Task } from '@tonnebook/shared/records/crm';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import type { Quotation } from '@tonnebook/shared/records/quotation';
import type { NewActivity } from './activities';

export function listLeadEvents(before: Lead, after: Lead): ActivityEvent[] {
  const { status, lostReason, ownerId } = after;
  const events: (ActivityEvent | false)[] = [
    status !== before.status && { kind: 'status', status, lostReason },
    ownerId !== before.ownerId && { kind: 'reassigned', ownerId },
    after.customerId !== null && before.customerId === null && { kind: 'converted' },
  ];
  return events.filter((event) => event !== false);
}

/** A converted customer moves with its lead, whose own write logs the reassignment. */
export function listCustomerEvents(
  before: Customer,
  { ownerId, leadId }: Customer,
): ActivityEvent[] {
  return ownerId !== before.ownerId && !leadId ? [{ kind: 'reassigned', ownerId }] : [];
}

export function buildTaskActivity({
  title,
  linkedId,
  completedAt,
  assigneeId,
}: Task): NewActivity | undefined {
  if (!linkedId || !completedAt) return undefined;
  return { linkedId, actorId: assigneeId, createdAt: completedAt, event: { kind: 'task', title } };
}

export function buildQuotationActivity(quotation: Quotation): NewActivity | undefined {
  const { id, number, status } = quotation;
  const linkedId = quotation.customerId ?? quotation.leadId;
  if (!linkedId) return undefined;
  return {
    linkedId,
    actorId: quotation.updatedBy,
    createdAt: quotation.updatedAt,
    event: { kind: 'quotation', quotationId: id, number, status },
  };
}

export function buildEmailActivity({
  relatedId,
  senderId,
  createdAt,
  status,
  subject,
}: EmailLog): NewActivity | undefined {
  if (!relatedId) return undefined;
  return {
    linkedId: relatedId,
    actorId: senderId,
    createdAt,
    event: { kind: 'email', status, subject },
  };
}
