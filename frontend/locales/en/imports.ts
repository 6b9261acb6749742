import type { ImportsErrorCode } from '@tonnebook/shared/commands/imports';

export const imports = {};

export const importsErrors: Record<ImportsErrorCode, string> = {};
