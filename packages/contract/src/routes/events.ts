export const eventRoutes = {};
