export const potErrors = {};

export const potRoutes = {};
