export const teamHandlers = {};
