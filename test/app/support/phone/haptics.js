export const createFakeHaptics = () => ({});
