import type { PricesErrorCode } from '@tonnebook/shared/commands/prices';

export const prices = {};

export const pricesErrors: Record<PricesErrorCode, string> = {};
