export const contractsHandlers = {};
