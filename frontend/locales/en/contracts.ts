import type { ContractsErrorCode } from '@tonnebook/shared/commands/contracts';

export const contracts = {};

export const contractsErrors: Record<ContractsErrorCode, string> = {};
