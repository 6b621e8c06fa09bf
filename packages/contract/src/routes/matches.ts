export const matchErrors = {};

export const matchRoutes = {};
