export const hoursErrors = {};

export const hoursRoutes = {};
