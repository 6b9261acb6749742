export type ImportsErrorCode = never;

export const importsCommands = {};
