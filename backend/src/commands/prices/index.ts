export const pricesHandlers = {};
