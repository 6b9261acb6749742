export const dashboard = { greeting: 'Hello, {{firstName}}' };
