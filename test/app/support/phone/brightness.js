export const createFakeBrightness = () => ({});
