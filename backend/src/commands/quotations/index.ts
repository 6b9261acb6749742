export const quotationsHandlers = {};
