import { useQueryClient } from '@tanstack/react-query';

import { useList } from './queries';

const PATH = '/subscriptions';

// The boarding pass is in this list, so it stays on the phone however long there is no signal.
export const useSubscriptions = (options) =>
  useList(PATH, { meta: { savedFor: Infinity }, ...options });

/** One of the list. Its `data` is null only once a fresh list lacks it too. */
export const useSubscription = (subscriptionId) => {
  const { data, error, isError, isPaused, isSuccess, fetchStatus } = useSubscriptions();
  const subscription = data?.find(({ id }) => id === subscriptionId);
  const isAbsent = !subscription && isSuccess && fetchStatus === 'idle';
  return { data: isAbsent ? null : subscription, error, isError, isPaused };
};

/** Lists a receipt as soon as the server has it, in case the signal fails before the next read. */
export const useListReceipt = () => {
  const queryClient = useQueryClient();
  return (receipt) => {
    const withReceipt = (subscription) => {
      if (subscription.id !== receipt.subscriptionId) return subscription;
      if (subscription.receipts.some(({ id }) => id === receipt.id)) return subscription;
      return { ...subscription, receipts: [receipt, ...subscription.receipts] };
    };
    queryClient.setQueryData([PATH], (list) => ({ ...list, items: list.items.map(withReceipt) }));
  };
};
