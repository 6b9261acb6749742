export type CompanyErrorCode = never;

export const companyCommands = {};
