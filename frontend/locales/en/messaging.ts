import type { MessagingErrorCode } from '@tonnebook/shared/commands/messaging';

export const messaging = {};

export const messagingErrors: Record<MessagingErrorCode, string> = {};
