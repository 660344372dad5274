export const boardingRoutes = [];
