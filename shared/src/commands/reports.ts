export type ReportsErrorCode = never;

export const reportsCommands = {};
