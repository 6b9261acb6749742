import type { ReportsErrorCode } from '@tonnebook/shared/commands/reports';

export const reports = {};

export const reportsErrors: Record<ReportsErrorCode, string> = {};
