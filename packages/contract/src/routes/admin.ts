export const adminErrors = {};

export const adminRoutes = {};
