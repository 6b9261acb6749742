import type { BillingErrorCode } from '@tonnebook/shared/commands/billing';

export const billing = {};

export const billingErrors: Record<BillingErrorCode, string> = {};
