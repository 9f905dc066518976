export const readingHandlers = {};
