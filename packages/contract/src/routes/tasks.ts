export const taskErrors = {};

export const taskRoutes = {};
