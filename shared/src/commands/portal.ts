export type PortalErrorCode = never;

export const portalCommands = {};
