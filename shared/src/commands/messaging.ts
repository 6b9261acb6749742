export type MessagingErrorCode = never;

export const messagingCommands = {};
