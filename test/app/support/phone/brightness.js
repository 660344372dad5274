export const createFakeBrightness = () => {
  const brightness = {
    isRaised: false,
    raise: () => {
      brightness.isRaised = true;
    },
    restore: () => {
      brightness.isRaised = false;
    },
  };
  return brightness;
};
