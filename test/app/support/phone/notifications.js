export const createFakeNotifications = () => ({});
