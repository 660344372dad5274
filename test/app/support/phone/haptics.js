export const createFakeHaptics = () => {
  const felt = [];
  return { accept: () => felt.push('accept'), refuse: () => felt.push('refuse'), felt };
};
