export const lineRoutes = [];
