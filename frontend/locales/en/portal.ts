import type { PortalErrorCode } from '@tonnebook/shared/commands/portal';

export const portal = {};

export const portalErrors: Record<PortalErrorCode, string> = {};
