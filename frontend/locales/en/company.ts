import type { CompanyErrorCode } from '@tonnebook/shared/commands/company';

export const company = {};

export const companyErrors: Record<CompanyErrorCode, string> = {};
