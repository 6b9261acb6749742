export type QuotationsErrorCode = never;

export const quotationsCommands = {};
