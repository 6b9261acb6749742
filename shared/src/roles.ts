export const ALL_ROLES = ['Admin', 'Manager', 'Trader'] as const;
export type Role = (typeof ALL_ROLES)[number];

export const MANAGER_ROLES: readonly Role[] = ['Admin', 'Manager'];
export const ADMIN_ROLES: readonly Role[] = ['Admin'];
