export const trackingRoutes = [];
