export const useAlertDelivery = () => {};
