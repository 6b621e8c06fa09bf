export const nationalNewsRoutes = {};
