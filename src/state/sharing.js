export const useSharingUpkeep = () => {};
