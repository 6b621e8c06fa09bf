export const teamErrors = {};

export const teamRoutes = {};
