export const pickRoutes = [];
