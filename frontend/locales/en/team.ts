import type { TeamErrorCode } from '@tonnebook/shared/commands/team';

export const team = {};

export const teamErrors: Record<TeamErrorCode, string> = {};
