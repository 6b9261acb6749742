export type PricesErrorCode = never;

export const pricesCommands = {};
