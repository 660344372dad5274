export const useScanSync = () => {};
