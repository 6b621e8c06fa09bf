export const activityErrors = {};

export const activityRoutes = {};
