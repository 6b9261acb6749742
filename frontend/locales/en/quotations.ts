import type { QuotationsErrorCode } from '@tonnebook/shared/commands/quotations';

export const quotations = {};

export const quotationsErrors: Record<QuotationsErrorCode, string> = {};
