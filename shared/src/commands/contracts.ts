export type ContractsErrorCode = never;

export const contractsCommands = {};
