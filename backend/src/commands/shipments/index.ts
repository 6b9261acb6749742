export const shipmentsHandlers = {};
