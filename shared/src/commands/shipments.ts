export type ShipmentsErrorCode = never;

export const shipmentsCommands = {};
