export type TeamErrorCode = never;

export const teamCommands = {};
