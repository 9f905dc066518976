export const readerRoutes = {};
