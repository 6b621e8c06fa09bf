export const memberErrors = {};

export const memberRoutes = {};
