import { atom } from 'jotai';

export const forgetAlertsAtom = atom(null, async () => {});

export const useAlertDelivery = () => {};
