export const importErrors = {};

export const importRoutes = {};
