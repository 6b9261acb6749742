import { DAY_MS } from '@tonnebook/shared/dates';
import { CURRENT_USER_ID } from './builders';

export function buildEmailLog(overrides = {}) {
  return {
    id: 'email-1',
    senderId: CURRENT_USER_ID,
    to: 'rahul@mundra.example',
    subject: 'Zorba for March',
    body: 'We have 75 t ready.',
    attachmentNames: ['Q-0001.pdf'],
    relatedCollection: 'leads',
    relatedId: 'lead-1',
    status: 'Failed',
    failure: 'deferred',
    sentAt: null,
    attemptCount: 1,
    nextAttemptAt: null,
    retryExpiresAt: Date.now() + DAY_MS,
    ...overrides,
  };
}

export function buildPaymentDeletionEntry(userId: string) {
  return {
    id: 'entry-1',
    userId,
    action: 'delete',
    entity: 'payments',
    entityId: 'payment-1',
    entityLabel: 'INV-0007',
    subject: { currency: 'EUR', receivableId: 'receivable-1' },
    before: { amount: '4000.00', date: '2026-03-19', receivableId: 'receivable-1' },
    after: null,
  };
}
