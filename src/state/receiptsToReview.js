import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi, useWrite } from './api';
import { usePagedList, useScrolledList } from './queries';
import { whileItMoves } from '../api/whileItMoves';

const PENDING = '/receipts?status=pending';
// A whole photo is too many arguments for one call.
const BYTES_AT_A_TIME = 8192;

const toDataUri = (jpeg) => {
  const bytes = new Uint8Array(jpeg);
  const parts = [];
  for (let start = 0; start < bytes.length; start += BYTES_AT_A_TIME) {
    parts.push(String.fromCharCode.apply(null, bytes.subarray(start, start + BYTES_AT_A_TIME)));
  }
  return `data:image/jpeg;base64,${btoa(parts.join(''))}`;
};

const withoutReceipt = (list, receiptId) => ({
  ...list,
  pages: list.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== receiptId),
  })),
});

export const useReceiptsToReview = () => usePagedList(PENDING);

export const useScrolledReceipts = () => useScrolledList(PENDING);

/** The photo as a URI. It comes like any call, which renews an old token, and is never stored. */
export const useReceiptPhoto = (receiptId) => {
  const callApi = useApi();
  return useQuery({
    queryKey: [`/receipts/${receiptId}/image`],
    queryFn: ({ queryKey: [path] }) =>
      whileItMoves((options) =>
        callApi(`GET ${path}`, undefined, { ...options, responseType: 'arraybuffer' })
      ).then(toDataUri),
    // A photo never changes, so only one that failed is read again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
    meta: { savedFor: 0 },
  });
};

/** Sends `{ status, reason }`. The receipt leaves the list without waiting for its refresh. */
export const useSendReview = (receiptId) => {
  const write = useWrite();
  const queryClient = useQueryClient();
  return async (review) => {
    await write(`PATCH /receipts/${receiptId}`, review);
    queryClient.setQueryData([PENDING], (list) => withoutReceipt(list, receiptId));
  };
};
