export const fileErrors = {};

export const fileRoutes = {};
