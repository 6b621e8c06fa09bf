export const messageErrors = {};

export const messageRoutes = {};
