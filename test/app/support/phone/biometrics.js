export const createFakeBiometrics = () => ({});
