export const pouleRoutes = {};
