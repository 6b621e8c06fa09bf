export const sponsorRoutes = {};
