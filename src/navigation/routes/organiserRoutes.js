export const organiserRoutes = {};
