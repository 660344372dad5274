import { useList } from './queries';

// The boarding pass is in this list, so it stays on the phone however long there is no signal.
export const useSubscriptions = () => useList('/subscriptions', { meta: { savedFor: Infinity } });
