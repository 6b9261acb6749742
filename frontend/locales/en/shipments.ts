import type { ShipmentsErrorCode } from '@tonnebook/shared/commands/shipments';

export const shipments = {};

export const shipmentsErrors: Record<ShipmentsErrorCode, string> = {};
