export type BillingErrorCode = never;

export const billingCommands = {};
