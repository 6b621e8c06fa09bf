export const foodRoutes = {};
