export const messagingHandlers = {};
