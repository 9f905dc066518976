export const planHandlers = {};
